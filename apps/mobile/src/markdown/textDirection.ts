import type { TextStyle } from 'react-native';

import type { BlockNode } from './nodes';
import { getBlockText } from './plainText';

export type TextDirection = 'ltr' | 'rtl';

const LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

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

export function detectBlockDirection(block: BlockNode): TextDirection | undefined {
  // A list is checked on every update while it streams, so only its first item is read.
  const firstChild = block.type === 'list' ? block.items[0]?.children[0] : undefined;
  return detectTextDirection(getBlockText(firstChild ?? block, { isProseOnly: true }));
}
