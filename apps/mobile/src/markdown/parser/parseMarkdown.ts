import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { BlockNode } from '../nodes';
import { completeMarkdown } from './completeMarkdown';
import { convertBlockTokens } from './convertTokens';
import { lexFinishedTokens, NO_FINISHED_TOKENS } from './lexFinishedTokens';
import { lexMarkdown } from './lexMarkdown';

/** The prefix of a text that no appended text can change, with its blocks. */
interface FinishedPart {
  source: string;
  blocks: BlockNode[];
  /** The text after `source` continues the list that `blocks` ends with. */
  endsInsideList: boolean;
}

export interface ParsedMarkdown {
  blocks: BlockNode[];
  finishedPart: FinishedPart;
  /** The blocks after `finishedPart`, which are parsed again on each update. */
  openBlocks: BlockNode[];
}

export const EMPTY_MARKDOWN: ParsedMarkdown = {
  blocks: [],
  finishedPart: { source: '', blocks: [], endsInsideList: false },
  openBlocks: [],
};

const LINK_DEFINITION_PATTERN = /^[ \t>*+\-\d.)]*\[(?:\\.|[^\]\\])+\]:/m;

function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function appendBlocks(
  { blocks, endsInsideList }: FinishedPart,
  nextBlocks: BlockNode[]
): BlockNode[] {
  const list = blocks.at(-1);
  const [continuation, ...laterBlocks] = nextBlocks;
  if (!endsInsideList || list?.type !== 'list' || continuation?.type !== 'list') {
    return [...blocks, ...nextBlocks];
  }
  const items = [...list.items, ...continuation.items];
  return [...blocks.slice(0, -1), { ...list, items }, ...laterBlocks];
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
  const isAppended = source.startsWith(previous.finishedPart.source);
  // A link definition applies to the whole text, so a text that has one is parsed as one part.
  const hasLinkDefinition = LINK_DEFINITION_PATTERN.test(
    isAppended ? source.slice(previous.finishedPart.source.length) : source
  );
  const base = (isAppended && !hasLinkDefinition ? previous : EMPTY_MARKDOWN).finishedPart;

  const remainder = source.slice(base.source.length);
  const { tokens, endsInsideList } =
    isStreaming && !hasLinkDefinition ? lexFinishedTokens(remainder) : NO_FINISHED_TOKENS;
  const newSource = tokens.map(token => token.raw).join('');
  const newBlocks = convertBlockTokens(tokens);
  const openSource = remainder.slice(newSource.length);
  const remainderBlocks = copyWithStructuralSharing(previous.openBlocks, [
    ...newBlocks,
    ...parseMarkdown(isStreaming ? completeMarkdown(openSource) : openSource),
  ]);

  const finishedPart =
    tokens.length === 0
      ? base
      : {
          source: base.source + newSource,
          blocks: appendBlocks(base, remainderBlocks.slice(0, newBlocks.length)),
          endsInsideList,
        };
  const openBlocks = remainderBlocks.slice(newBlocks.length);
  return { blocks: appendBlocks(finishedPart, openBlocks), finishedPart, openBlocks };
}
