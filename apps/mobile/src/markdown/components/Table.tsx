import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, Text, useTheme } from '../../design';
import type { ColumnAlignment, TableNode, TableRowNode } from '../nodes';
import { getInlineText } from '../plainText';
import { detectTextDirection } from '../textDirection';
import { CitationScope } from './CitationScope';
import { DirectionalView } from './DirectionalView';
import { InlineList } from './Inline';

const CHARACTER_WIDTH = 8;
const MIN_COLUMN_CHARACTERS = 4;
const MAX_COLUMN_CHARACTERS = 22;
const FULL_WIDTH_PATTERN = /[\u2E80-\uD7AF\uFF00-\uFF60]/g;
const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

/** Flexbox has no shared column sizing, so widths are estimated from the length of the text. */
function estimateColumnWidth(rows: TableRowNode[], columnIndex: number, fontScale: number): number {
  const characterCount = rows.reduce((maxCount, cells) => {
    const text = getInlineText(cells[columnIndex] ?? []);
    return Math.max(maxCount, text.replace(FULL_WIDTH_PATTERN, '__').length + 1);
  }, MIN_COLUMN_CHARACTERS);
  const textWidth = Math.min(characterCount, MAX_COLUMN_CHARACTERS) * CHARACTER_WIDTH;
  return textWidth * fontScale + 2 * spacing.md;
}

interface TableRowProps {
  cells: TableRowNode;
  widths: number[];
  alignments: ColumnAlignment[];
  isHeader: boolean;
}

const TableRow = memo(function TableRow({ cells, widths, alignments, isHeader }: TableRowProps) {
  const { colors } = useTheme();
  const rowStyle = isHeader
    ? { backgroundColor: colors.surfaceRaised }
    : { borderTopWidth: 1, borderColor: colors.border };
  return (
    <View role="row" style={[styles.row, rowStyle]}>
      {cells.map((nodes, index) => (
        <View
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          style={[
            styles.cell,
            { width: widths[index], alignItems: FLEX_ALIGNMENTS[alignments[index] ?? 'left'] },
          ]}
        >
          <Text
            variant="secondary"
            font={isHeader ? 'bold' : undefined}
            style={[
              styles.text,
              { writingDirection: detectTextDirection(getInlineText(nodes)) ?? 'ltr' },
            ]}
          >
            <InlineList nodes={nodes} isBold={isHeader} />
          </Text>
        </View>
      ))}
    </View>
  );
});

export function Table({ block }: { block: TableNode }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const widthsKey = block.alignments
    .map((_, index) => estimateColumnWidth(block.rows, index, fontScale))
    .join();
  // Keyed by value, so that a new row renders the earlier rows again only if it widens a column.
  const widths = useMemo(() => widthsKey.split(',').map(Number), [widthsKey]);
  return (
    <CitationScope block={block}>
      <DirectionalView block={block} style={[styles.frame, { borderColor: colors.border }]}>
        <ScrollView horizontal focusable contentContainerStyle={styles.grow}>
          <View role="table" style={styles.grow}>
            {block.rows.map((cells, index) => (
              <TableRow
                key={index}
                cells={cells}
                widths={widths}
                alignments={block.alignments}
                isHeader={index === 0}
              />
            ))}
          </View>
        </ScrollView>
      </DirectionalView>
    </CitationScope>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.control, overflow: 'hidden' },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  text: { maxWidth: '100%' },
});
