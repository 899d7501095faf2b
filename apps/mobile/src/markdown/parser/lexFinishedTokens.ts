import type { Token, Tokens } from 'marked';

import { lexMarkdown } from './lexMarkdown';

interface FinishedTokens {
  tokens: Token[];
  /** The last token is the first part of a list, whose last item is still open. */
  endsInsideList: boolean;
}

export const NO_FINISHED_TOKENS: FinishedTokens = { tokens: [], endsInsideList: false };

/** A complete line that starts a block after a blank line, or that starts a list item. */
const BOUNDARY_PATTERN = /\n(?:\n\S|(?:[-+*]|\d+[.)]) ).*\n/;

function omitLastItem(list: Tokens.List): Tokens.List {
  const items = list.items.slice(0, -1);
  return { ...list, items, raw: items.map(item => item.raw).join('') };
}

/**
 * Returns the leading tokens of `source` that no appended text can change. A block is final once a
 * blank line and the complete first line of another block follow it: until then, `2` may still
 * become `2. item`. A list item is final once the complete first line of the next item follows it.
 */
export function lexFinishedTokens(source: string): FinishedTokens {
  if (!BOUNDARY_PATTERN.test(source)) return NO_FINISHED_TOKENS;
  const tokens = lexMarkdown(source.slice(0, source.lastIndexOf('\n') + 1));
  let offset = 0;
  let finishedCount = 0;
  for (const [index, token] of tokens.entries()) {
    // marked rewrites `raw` when it merges tokens; later offsets are then unknown.
    if (!source.startsWith(token.raw, offset)) break;
    if (token.type !== 'space' && source.endsWith('\n\n', offset)) finishedCount = index;
    offset += token.raw.length;
  }

  const finishedTokens = tokens.slice(0, finishedCount);
  const openToken = tokens[finishedCount];
  const endsInsideList = openToken?.type === 'list' && openToken.items.length > 1;
  if (endsInsideList) finishedTokens.push(omitLastItem(openToken as Tokens.List));
  return { tokens: finishedTokens, endsInsideList };
}
