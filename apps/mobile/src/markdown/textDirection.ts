import type { TextStyle } from 'react-native';

import type { BlockNode } from './nodes';
import { getBlockText } from './plainText';

export type TextDirection = 'ltr' | 'rtl';

const LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
/** The header, which may hold only numbers, and the row below it. */
const DIRECTION_ROW_COUNT = 2;

/** Applies Unicode's first-strong rule. Returns `undefined` when `text` has no letter. */
export function detectTextDirection(text: string): TextDirection | undefined {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  if (firstLetter === undefined) return undefined;
  return RTL_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Aligns and orders a `Text` by `direction`. Without one, the interface's direction applies. */
export function getDirectionStyle(direction: TextDirection | undefined): TextStyle | undefined {
  return direction && { direction, writingDirection: direction };
}

/** A list or a table is checked on every update while it streams, so only its start is read. */
function getBlockStart(block: BlockNode): BlockNode {
  if (block.type === 'list') return block.items[0]?.children[0] ?? block;
  if (block.type === 'table') return { ...block, rows: block.rows.slice(0, DIRECTION_ROW_COUNT) };
  return block;
}

export function detectBlockDirection(block: BlockNode): TextDirection | undefined {
  return detectTextDirection(getBlockText(getBlockStart(block), { isProseOnly: true }));
}
