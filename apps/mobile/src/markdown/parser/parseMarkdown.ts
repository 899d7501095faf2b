import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Token } from 'marked';

import type { BlockNode } from '../nodes';
import { completeMarkdown } from './completeMarkdown';
import { convertBlockTokens } from './convertTokens';
import { lexMarkdown } from './lexMarkdown';

export interface ParsedMarkdown {
  /** The prefix of the text whose blocks no appended text can change. */
  finishedSource: string;
  finishedBlocks: BlockNode[];
  /** The blocks after `finishedSource`, parsed again on each update. */
  openBlocks: BlockNode[];
}

export const EMPTY_MARKDOWN: ParsedMarkdown = {
  finishedSource: '',
  finishedBlocks: [],
  openBlocks: [],
};

const BLOCK_BOUNDARY_PATTERN = /\n\n\S.*\n/;
const LINK_DEFINITION_PATTERN = /^[ \t>*+\-\d.)]*\[(?:\\.|[^\]\\])+\]:/m;

function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/**
 * Returns the leading tokens of `source` that are final. A block is final once a blank line and
 * the complete first line of another block follow it: until then, `2` may still become `2. item`.
 */
function lexFinishedTokens(source: string): Token[] {
  if (!BLOCK_BOUNDARY_PATTERN.test(source)) return [];
  const tokens = lexMarkdown(source.slice(0, source.lastIndexOf('\n') + 1));
  let offset = 0;
  let finishedCount = 0;
  for (const [index, token] of tokens.entries()) {
    // marked rewrites `raw` when it merges tokens; later offsets are then unknown.
    if (!source.startsWith(token.raw, offset)) break;
    if (token.type !== 'space' && source.endsWith('\n\n', offset)) finishedCount = index;
    offset += token.raw.length;
  }
  return tokens.slice(0, finishedCount);
}

export function parseMarkdown(text: string): BlockNode[] {
  return convertBlockTokens(lexMarkdown(normalizeLineEndings(text)));
}

/**
 * Parses only the part of `text` that `previous` has not finished. Nodes that did not change keep
 * their identity, so memoized components skip them.
 */
export function updateMarkdown(
  previous: ParsedMarkdown,
  text: string,
  isStreaming: boolean
): ParsedMarkdown {
  const source = normalizeLineEndings(text);
  const isAppended = source.startsWith(previous.finishedSource);
  // A link definition applies to the whole text, so a text that has one is parsed as one part.
  const hasLinkDefinition = LINK_DEFINITION_PATTERN.test(
    isAppended ? source.slice(previous.finishedSource.length) : source
  );
  const base = isAppended && !hasLinkDefinition ? previous : EMPTY_MARKDOWN;

  const remainder = source.slice(base.finishedSource.length);
  const finishedTokens = isStreaming && !hasLinkDefinition ? lexFinishedTokens(remainder) : [];
  const newFinishedSource = finishedTokens.map(token => token.raw).join('');
  const newFinishedBlocks = convertBlockTokens(finishedTokens);
  const openSource = remainder.slice(newFinishedSource.length);
  const blocks = copyWithStructuralSharing(previous.openBlocks, [
    ...newFinishedBlocks,
    ...parseMarkdown(isStreaming ? completeMarkdown(openSource) : openSource),
  ]);

  const finishedCount = newFinishedBlocks.length;
  return {
    finishedSource: base.finishedSource + newFinishedSource,
    finishedBlocks:
      finishedCount > 0
        ? [...base.finishedBlocks, ...blocks.slice(0, finishedCount)]
        : base.finishedBlocks,
    openBlocks: blocks.slice(finishedCount),
  };
}
