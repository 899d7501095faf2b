import { decodeHTMLStrict } from 'entities';
import type { MarkedToken, Token, Tokens } from 'marked';

import type { BlockNode, InlineNode, TextBlockNode } from '../nodes';
import type { NodeToken } from './extensions';

/** marked widens `Token` to any extension's token; these are all that the lexer can emit. */
type KnownToken = MarkedToken | NodeToken;

const ALLOWED_URL_PATTERN = /^(?:https?:\/\/|mailto:)/i;
const LINE_BREAK_TAG_PATTERN = /^<br\s*\/?>$/i;

/** Applies CommonMark's limit on the digits of a reference, which HTML does not have. */
function decodeReferences(text: string): string {
  return text.replace(/&(?:#\d{1,7}|#x[\da-f]{1,6}|\w+);/gi, reference =>
    decodeHTMLStrict(reference)
  );
}

function createText(text: string): InlineNode {
  return { type: 'text', text };
}

function createParagraph(children: InlineNode[]): TextBlockNode {
  return { type: 'text', headingLevel: null, children };
}

/** An image becomes a link to it: loading it would disclose the reader's address to its host. */
function convertLink(token: Tokens.Link | Tokens.Image, isTableCell: boolean): InlineNode[] {
  const url = decodeReferences(token.href);
  const label = convertInlineTokens(token.tokens, isTableCell);
  if (!ALLOWED_URL_PATTERN.test(url)) return label;
  return [{ type: 'link', url, children: label.length > 0 ? label : [createText(url)] }];
}

function convertInlineToken(token: KnownToken, isTableCell: boolean): InlineNode[] {
  switch (token.type) {
    case 'text':
      // `token.text` has its numeric references decoded, so decoding it again would be wrong.
      return [createText(decodeReferences(token.raw.replace(/ ?\n[ \t]*/g, '\n')))];
    case 'escape':
      return [createText(token.text)];
    case 'br':
      return [createText('\n')];
    case 'codespan':
      return [{ type: 'code', text: token.text }];
    case 'strong':
      return [{ type: 'strong', children: convertInlineTokens(token.tokens, isTableCell) }];
    case 'em':
      return [{ type: 'emphasis', children: convertInlineTokens(token.tokens, isTableCell) }];
    case 'del':
      return [{ type: 'strikethrough', children: convertInlineTokens(token.tokens, isTableCell) }];
    case 'link':
    case 'image':
      return convertLink(token, isTableCell);
    case 'node':
      return [token.node];
    case 'checkbox':
      return [];
    default:
      return [createText(isTableCell && LINE_BREAK_TAG_PATTERN.test(token.raw) ? '\n' : token.raw)];
  }
}

function convertInlineTokens(tokens: Token[], isTableCell = false): InlineNode[] {
  return tokens.flatMap(token => convertInlineToken(token as KnownToken, isTableCell));
}

/** A display formula needs the full width, so it splits its paragraph. */
function convertParagraph(tokens: Token[]): BlockNode[] {
  const blocks: BlockNode[] = [];
  for (const node of convertInlineTokens(tokens)) {
    const lastBlock = blocks.at(-1);
    if (node.type === 'math' && node.isDisplay) {
      blocks.push(node);
    } else if (lastBlock?.type === 'text') {
      lastBlock.children.push(node);
    } else if (node.type !== 'text') {
      blocks.push(createParagraph([node]));
    } else if (node.text.trim() !== '') {
      blocks.push(createParagraph([createText(node.text.trimStart())]));
    }
  }
  return blocks;
}

function convertList(token: Tokens.List): BlockNode {
  return {
    type: 'list',
    startNumber: token.start === '' ? null : token.start,
    items: token.items.map(item => ({
      isChecked: item.task ? Boolean(item.checked) : null,
      children: convertBlockTokens(item.tokens),
    })),
  };
}

function convertTable(token: Tokens.Table): BlockNode {
  const rows = [token.header, ...token.rows].map(cells =>
    cells.map(cell => convertInlineTokens(cell.tokens, true))
  );
  return { type: 'table', alignments: token.align, rows };
}

function convertBlockToken(token: KnownToken): BlockNode[] {
  const literalBlock = createParagraph([createText(token.raw.trimEnd())]);
  switch (token.type) {
    case 'paragraph':
    case 'text':
      return token.tokens ? convertParagraph(token.tokens) : [literalBlock];
    case 'heading':
      return [{ ...createParagraph(convertInlineTokens(token.tokens)), headingLevel: token.depth }];
    case 'code':
      return [{ type: 'codeBlock', language: token.lang?.split(/\s/)[0] ?? '', code: token.text }];
    case 'blockquote':
      return [{ type: 'quote', children: convertBlockTokens(token.tokens) }];
    case 'list':
      return [convertList(token)];
    case 'table':
      return [convertTable(token)];
    case 'hr':
      return [{ type: 'rule' }];
    case 'node':
      return token.node.type === 'math' ? [token.node] : [literalBlock];
    case 'def':
      // A footnote such as `[^1]: Ibid.` has the syntax of a link definition.
      return ALLOWED_URL_PATTERN.test(token.href) ? [] : [literalBlock];
    case 'space':
    case 'checkbox':
      return [];
    default:
      return [literalBlock];
  }
}

export function convertBlockTokens(tokens: Token[]): BlockNode[] {
  return tokens.flatMap(token => convertBlockToken(token as KnownToken));
}
