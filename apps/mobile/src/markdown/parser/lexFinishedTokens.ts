import type { Token } from 'marked';

import { lexMarkdown } from './lexMarkdown';
import { splitOpenToken } from './splitOpenToken';

interface FinishedTokens {
  tokens: Token[];
  /** Not `null` when the last token is the first part of a block; see `splitOpenToken`. */
  openingLines: string | null;
}

export const NO_FINISHED_TOKENS: FinishedTokens = { tokens: [], openingLines: null };

/** A display formula or a link definition, which takes in later lines once it is closed. */
const MULTILINE_OPENER_PATTERN = /^ {0,3}(?:\$\$|\\?\[)/m;

/**
 * Returns the leading tokens of `source` that no appended text can change. A block is final once a
 * blank line and the complete first line of another block follow it: until then, `2` may still
 * become `2. item`. It is also final once the first part of a later block is.
 */
export function lexFinishedTokens(source: string): FinishedTokens {
  const tokens = lexMarkdown(source.slice(0, source.lastIndexOf('\n') + 1));
  let offset = 0;
  let finished = { count: 0, offset };
  let last = finished;
  for (const [index, token] of tokens.entries()) {
    // marked rewrites `raw` when it merges tokens; later offsets are then unknown.
    if (!source.startsWith(token.raw, offset)) break;
    if (token.type !== 'space') {
      last = { count: index, offset };
      if (source.endsWith('\n\n', offset)) finished = last;
    }
    offset += token.raw.length;
  }

  const lastToken = tokens[last.count];
  const split = lastToken && splitOpenToken(lastToken);
  const leadingSource = source.slice(finished.offset, source.indexOf('\n', last.offset));
  if (!split || MULTILINE_OPENER_PATTERN.test(leadingSource)) {
    return { tokens: tokens.slice(0, finished.count), openingLines: null };
  }
  return {
    tokens: [...tokens.slice(0, last.count), split.finishedToken],
    openingLines: split.openingLines,
  };
}
