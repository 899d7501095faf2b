import type { MarkedToken, Token, Tokens } from 'marked';

import { lexMarkdown } from './lexMarkdown';

/** The final part of a block that is still growing. */
interface TokenSplit {
  finishedToken: Token;
  /** The lines that make the text after `finishedToken` parse as a block of the same type. */
  openingLines: string;
}

/** Excludes a closing fence and a blank line, which marked does not copy to `text` as they are. */
const CODE_LINE_PATTERN = /[^\s`~]/;

function getFirstLines(text: string, lineCount: number): string {
  return `${text.split('\n', lineCount).join('\n')}\n`;
}

/** Keeps the line break before the last line. A line break that ends `text` starts no line. */
function omitLastLine(text: string): string {
  return text.slice(0, text.lastIndexOf('\n', text.length - 2) + 1);
}

function splitList(list: Tokens.List): TokenSplit | null {
  const items = list.items.slice(0, -1);
  if (items.length === 0) return null;
  const raw = items.map(item => item.raw).join('');
  return { finishedToken: { ...list, items, raw }, openingLines: '' };
}

function splitTable(table: Tokens.Table): TokenSplit | null {
  const rows = table.rows.slice(0, -1);
  if (rows.length === 0) return null;
  const raw = omitLastLine(table.raw);
  const openingLines = getFirstLines(raw, 2);
  // A line such as `2. a | b` is a header only after a paragraph; alone it starts a list.
  if (lexMarkdown(openingLines)[0]?.type !== 'table') return null;
  return { finishedToken: { ...table, rows, raw }, openingLines };
}

function splitCode(code: Tokens.Code): TokenSplit | null {
  const raw = omitLastLine(code.raw);
  const text = omitLastLine(code.text);
  const endsWithCodeLine = CODE_LINE_PATTERN.test(code.raw.slice(raw.length));
  if (code.codeBlockStyle === 'indented' || text === '' || !endsWithCodeLine) return null;
  return { finishedToken: { ...code, text, raw }, openingLines: getFirstLines(raw, 1) };
}

/**
 * Splits a list before its last item, a table before its last row, and an unclosed code block
 * before its last line. `token` must be lexed from complete lines.
 */
export function splitOpenToken(token: Token): TokenSplit | null {
  const knownToken = token as MarkedToken;
  switch (knownToken.type) {
    case 'list':
      return splitList(knownToken);
    case 'table':
      return splitTable(knownToken);
    case 'code':
      return splitCode(knownToken);
    default:
      return null;
  }
}
