import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, Text, useTheme } from '../../design';
import type { ColumnAlignment, TableNode, TableRowNode } from '../nodes';
import { getInlineText } from '../plainText';
import { detectTextDirection } from '../textDirection';
import { CitationScope } from './CitationScope';
import { estimateColumnWidths } from './columnWidths';
import { DirectionalView } from './DirectionalView';
import { InlineList } from './Inline';
import { areGroupPropsEqual, splitIntoGroups } from './nodeGroups';

const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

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

interface TableRowGroupProps extends Pick<TableRowProps, 'widths' | 'alignments'> {
  nodes: TableRowNode[];
  hasHeader: boolean;
}

const TableRowGroup = memo(function TableRowGroup({
  nodes,
  hasHeader,
  ...props
}: TableRowGroupProps) {
  return nodes.map((cells, index) => (
    <TableRow key={index} cells={cells} isHeader={hasHeader && index === 0} {...props} />
  ));
}, areGroupPropsEqual);

export function Table({ block }: { block: TableNode }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const widthsKey = estimateColumnWidths(block, fontScale).join();
  // Keyed by value, so that a new row renders the earlier rows again only if it widens a column.
  const widths = useMemo(() => widthsKey.split(',').map(Number), [widthsKey]);
  return (
    <CitationScope block={block}>
      <DirectionalView block={block} style={[styles.frame, { borderColor: colors.border }]}>
        <ScrollView horizontal focusable contentContainerStyle={styles.grow}>
          <View role="table" style={styles.grow}>
            {splitIntoGroups(block.rows).map((rows, index) => (
              <TableRowGroup
                key={index}
                nodes={rows}
                widths={widths}
                alignments={block.alignments}
                hasHeader={index === 0}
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
