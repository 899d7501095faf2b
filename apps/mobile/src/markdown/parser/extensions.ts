import type { TokenizerExtension, Tokens } from 'marked';

import type { Citation, CitationNode, MathNode } from '../nodes';

/** A token whose tokenizer has already built the final node. */
export interface NodeToken {
  type: 'node';
  raw: string;
  node: MathNode | CitationNode;
}

// A formula never spans a blank line, so it cannot reach back into a finished block.
const FORMULA = String.raw`((?:[^\n]|\n(?![ \t]*\n))+?)`;
const DISPLAY_MATH = String.raw`\$\$${FORMULA}\$\$|\\\[${FORMULA}\\\]`;
// Pandoc's rule separates maths from prices: no space inside either dollar sign, and no digit after
// the second. A letter after it is excluded too (`$HOME/$USER`), except in an ordinal (`$n$th`).
const DOLLAR_MATH = String.raw`\$(?![\s$])((?:\\.|[^\\$\n\x60])*?(?:\\\S|[^\s\\$\x60]))\$(?!(?!th\b)\w)`;
export const CLOSED_MATH_SOURCE = String.raw`${DISPLAY_MATH}|\\\(${FORMULA}\\\)|${DOLLAR_MATH}`;

const BLOCK_MATH_PATTERN = new RegExp(`^ {0,3}(?:${DISPLAY_MATH})[ \\t]*(?:\\n|$)`);
const INLINE_MATH_PATTERN = new RegExp(`^(?:${CLOSED_MATH_SOURCE})`);
const DISPLAY_DELIMITER_PATTERN = /\$\$|\\\[/;
const CITATION_PATTERN = /^\[(?:p\. ?(\d{1,4})|((?:\d{1,2}:)?\d{1,3}:[0-5]\d))\](?!\()/;
const EMPHASIS_PATTERN = /^(\*{1,3})(?!\s)([^*\n]*[^*\s])\1(?!\*)(?=([\s\S]?))/;
const EDGE_PUNCTUATION_PATTERN = /^[\p{P}\p{S}]|[\p{P}\p{S}]$/u;
const CJK_PATTERN = /[\u2E80-\u9FFF\uAC00-\uD7AF\uF900-\uFAFF\uFF00-\uFFEF]/;

function createMathToken(match: RegExpExecArray): NodeToken {
  const source = match[0].trim();
  const tex = match.slice(1).join('').trim();
  const isDisplay = source.search(DISPLAY_DELIMITER_PATTERN) === 0;
  return { type: 'node', raw: match[0], node: { type: 'math', tex, source, isDisplay } };
}

function parseTimestamp(timestamp: string): number {
  return timestamp.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

const blockMath: TokenizerExtension = {
  name: 'blockMath',
  level: 'block',
  start: source => /\n {0,3}(?:\$\$|\\\[)/.exec(source)?.index,
  tokenizer(source) {
    const match = BLOCK_MATH_PATTERN.exec(source);
    // A delimiter in the formula means that the line holds several formulas with text between them.
    const isSingleFormula = match && !/\$\$|\\\]/.test(match[1] ?? match[2] ?? '');
    return isSingleFormula ? createMathToken(match) : undefined;
  },
};

const inlineMath: TokenizerExtension = {
  name: 'inlineMath',
  level: 'inline',
  start: source => source.indexOf('$'),
  tokenizer(source) {
    const match = INLINE_MATH_PATTERN.exec(source);
    return match ? createMathToken(match) : undefined;
  },
};

const citationMarker: TokenizerExtension = {
  name: 'citationMarker',
  level: 'inline',
  tokenizer(source): NodeToken | undefined {
    const match = CITATION_PATTERN.exec(source);
    if (!match) return undefined;
    const [raw, page, timestamp] = match;
    const citation: Citation = timestamp
      ? { type: 'time', startSec: parseTimestamp(timestamp) }
      : { type: 'page', page: Number(page) };
    return { type: 'node', raw, node: { type: 'citation', citation, source: raw } };
  },
};

/**
 * CommonMark needs a space outside a delimiter that has punctuation inside it. Chinese, Japanese
 * and Korean put none there (`**注意：**正文`).
 */
const cjkEmphasis: TokenizerExtension = {
  name: 'cjkEmphasis',
  level: 'inline',
  tokenizer(source): Tokens.Em | Tokens.Strong | undefined {
    const match = EMPHASIS_PATTERN.exec(source);
    if (!match) return undefined;
    const [raw, delimiter = '', content = '', nextCharacter = ''] = match;
    const endsInsideCodeSpan = content.split('`').length % 2 === 0;
    if (endsInsideCodeSpan || !EDGE_PUNCTUATION_PATTERN.test(content)) return undefined;
    if (!CJK_PATTERN.test(content + nextCharacter)) return undefined;
    const type = delimiter === '**' ? 'strong' : 'em';
    const text = type === 'strong' ? content : raw.slice(1, -1);
    return { type, raw, text, tokens: this.lexer.inlineTokens(text) };
  },
};

export const extensions = [blockMath, inlineMath, citationMarker, cjkEmphasis];
