import remend, { isWithinCodeBlock, type RemendOptions } from 'remend';

import { CLOSED_MATH_SOURCE } from './extensions';

/** `$HOME` also looks like the start of a formula, so the text held back after it is bounded. */
const MAX_PENDING_FORMULA_LENGTH = 80;

const REMEND_OPTIONS: RemendOptions = {
  comparisonOperators: false,
  htmlTags: false,
  katex: false,
  linkMode: 'text-only',
  pendingInlineMarkers: true,
  singleTilde: false,
};

const PARTIAL_FENCE_PATTERN = /\n[ \t>]*(?:`+|~+)$/;
const PARTIAL_BLOCK_MARKER_PATTERN = /(^|\n)[ \t>]*(?:#{1,6} ?|[-+*_=]{1,2} ?|[-+*] \[[ x]?\]? ?)$/;
const PARTIAL_TABLE_HEADER_PATTERN = /(^|(?:^|\n)(?:[ \t]*[^|\s].*)?\n)[ \t]*\|.*(?:\n[-|: \t]*)?$/;
const EMPTY_TABLE_ROW_PATTERN = /\n[ \t]*\|[ \t]*$/;
const PARTIAL_INLINE_PATTERN = /(?:\[(?:p\.? ?\d*|[\d:]*)|&#?\w{0,8}|\\)$/;
// An opening delimiter has no content yet, and remend restores a closing one.
const TRAILING_DELIMITER_PATTERN = /(?:[*~`]+|(?<!\\)\])$/;
const MATH_OPENER_PATTERN = new RegExp(
  [
    '`[^`]*(?:`|$)',
    CLOSED_MATH_SOURCE,
    String.raw`(\$\$|\\[[(]|\$(?![\s\d]).{0,${MAX_PENDING_FORMULA_LENGTH}}$)`,
    String.raw`\\.`,
  ].join('|'),
  'g'
);

function removeOpenFormula(source: string): string {
  const paragraphStart = source.lastIndexOf('\n\n') + 1;
  const matches = [...source.slice(paragraphStart).matchAll(MATH_OPENER_PATTERN)];
  const opener = matches.find(match => match.at(-1) !== undefined);
  return opener ? source.slice(0, paragraphStart + opener.index) : source;
}

/** Closes or holds back the unfinished syntax at the end of `source`, so that no marker shows. */
export function completeMarkdown(source: string): string {
  const withoutFence = source.replace(PARTIAL_FENCE_PATTERN, '');
  const hasFence = /```|~~~/.test(withoutFence);
  if (hasFence && isWithinCodeBlock(withoutFence, withoutFence.length)) return withoutFence;

  const visibleSource = removeOpenFormula(source)
    .replace(PARTIAL_BLOCK_MARKER_PATTERN, '$1')
    .replace(PARTIAL_TABLE_HEADER_PATTERN, '$1')
    .replace(TRAILING_DELIMITER_PATTERN, '')
    .replace(PARTIAL_INLINE_PATTERN, '')
    .replace(EMPTY_TABLE_ROW_PATTERN, '');
  return remend(visibleSource, REMEND_OPTIONS);
}
