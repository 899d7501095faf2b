import { spacing } from '../../design';
import type { TableNode, TableRowNode } from '../nodes';
import { getInlineText } from '../plainText';

const CHARACTER_WIDTH = 8;
const MIN_COLUMN_CHARACTERS = 4;
const MAX_COLUMN_CHARACTERS = 22;
const FULL_WIDTH_PATTERN = /[\u2E80-\uD7AF\uFF00-\uFF60]/g;

// A finished row keeps its identity while the table streams, so its text is measured once.
const characterCountsByRow = new WeakMap<TableRowNode, number[]>();

function getCharacterCounts(row: TableRowNode): number[] {
  const counts =
    characterCountsByRow.get(row) ??
    row.map(cell => getInlineText(cell).replace(FULL_WIDTH_PATTERN, '__').length + 1);
  characterCountsByRow.set(row, counts);
  return counts;
}

/** Flexbox has no shared column sizing, so widths are estimated from the length of the text. */
export function estimateColumnWidths(table: TableNode, fontScale: number): number[] {
  const maxCounts = table.alignments.map(() => MIN_COLUMN_CHARACTERS);
  for (const row of table.rows) {
    getCharacterCounts(row).forEach((count, columnIndex) => {
      if (count > (maxCounts[columnIndex] ?? 0)) maxCounts[columnIndex] = count;
    });
  }
  return maxCounts.map(characterCount => {
    const textWidth = Math.min(characterCount, MAX_COLUMN_CHARACTERS) * CHARACTER_WIDTH;
    return textWidth * fontScale + 2 * spacing.md;
  });
}
