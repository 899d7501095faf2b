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
  /**
   * Not `null` when the text after `source` continues the last of `blocks`. That text is parsed
   * behind these lines: the opening fence of a code block, or the header of a table.
   */
  openingLines: string | null;
}

export interface ParsedMarkdown {
  blocks: BlockNode[];
  finishedPart: FinishedPart;
  /** The blocks after `finishedPart`, which are parsed again on each update. */
  openBlocks: BlockNode[];
  sourceLength: number;
}

export const EMPTY_MARKDOWN: ParsedMarkdown = {
  blocks: [],
  finishedPart: { source: '', blocks: [], openingLines: null },
  openBlocks: [],
  sourceLength: 0,
};

const LINK_DEFINITION_PATTERN = /^[ \t>*+\-\d.)]*\[(?:\\.|[^\]\\])+\]:/m;

function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Returns the block that consists of both parts, or both when they are not of one type. */
function joinBlockParts(first: BlockNode, second: BlockNode): BlockNode[] {
  if (first.type === 'list' && second.type === 'list') {
    return [{ ...first, items: first.items.concat(second.items) }];
  }
  if (first.type === 'table' && second.type === 'table') {
    // Each part starts with the header.
    return [{ ...first, rows: first.rows.concat(second.rows.slice(1)) }];
  }
  if (first.type === 'codeBlock' && second.type === 'codeBlock') {
    return [{ ...first, code: first.code + second.code }];
  }
  return [first, second];
}

function appendBlocks(
  { blocks, openingLines }: FinishedPart,
  nextBlocks: BlockNode[]
): BlockNode[] {
  const lastBlock = blocks.at(-1);
  const [continuation, ...laterBlocks] = nextBlocks;
  if (openingLines === null || !lastBlock || !continuation) return [...blocks, ...nextBlocks];
  return [...blocks.slice(0, -1), ...joinBlockParts(lastBlock, continuation), ...laterBlocks];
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

  const repeatedLines = base.openingLines ?? '';
  const remainder = repeatedLines + source.slice(base.source.length);
  // Only a completed line can finish a block.
  const hasNewLine = !isAppended || source.includes('\n', previous.sourceLength);
  const { tokens, openingLines } =
    isStreaming && hasNewLine && !hasLinkDefinition
      ? lexFinishedTokens(remainder)
      : NO_FINISHED_TOKENS;
  const newSource = tokens.map(token => token.raw).join('');
  const newBlocks = convertBlockTokens(tokens);
  const openSource = (openingLines ?? '') + remainder.slice(newSource.length);
  const remainderBlocks = copyWithStructuralSharing(previous.openBlocks, [
    ...newBlocks,
    ...parseMarkdown(isStreaming ? completeMarkdown(openSource) : openSource),
  ]);

  const finishedPart =
    tokens.length === 0
      ? base
      : {
          source: base.source + newSource.slice(repeatedLines.length),
          blocks: appendBlocks(base, remainderBlocks.slice(0, newBlocks.length)),
          openingLines,
        };
  const openBlocks = remainderBlocks.slice(newBlocks.length);
  const blocks = appendBlocks(finishedPart, openBlocks);
  return { blocks, finishedPart, openBlocks, sourceLength: source.length };
}
