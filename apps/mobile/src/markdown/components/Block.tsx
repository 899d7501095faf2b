import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../design';
import type { BlockNode, ListItemNode } from '../nodes';
import { detectBlockDirection, type TextDirection } from '../textDirection';
import { CodeBlock } from './CodeBlock';
import { DirectionalView } from './DirectionalView';
import { DisplayFormula } from './Formula';
import { ListMarker } from './ListMarker';
import { areGroupPropsEqual, GROUP_SIZE, splitIntoGroups } from './nodeGroups';
import { Table } from './Table';
import { TextBlock } from './TextBlock';

interface BlockPosition {
  /** The number of lists around the block. */
  listDepth?: number;
  hasCursor: boolean;
}

interface ListItemProps extends BlockPosition {
  item: ListItemNode;
  /** `null` in a bullet list. */
  number: number | null;
  direction: TextDirection | undefined;
}

const ListItem = memo(function ListItem({
  item,
  listDepth = 0,
  hasCursor,
  ...marker
}: ListItemProps) {
  return (
    <View role="listitem" style={styles.listItem}>
      <ListMarker {...marker} isChecked={item.isChecked} listDepth={listDepth} />
      <View style={styles.nestedBlocks}>
        <BlockList blocks={item.children} listDepth={listDepth + 1} hasCursor={hasCursor} />
      </View>
    </View>
  );
});

interface ListItemGroupProps extends Omit<ListItemProps, 'item'> {
  nodes: ListItemNode[];
}

const ListItemGroup = memo(function ListItemGroup({
  nodes,
  number,
  hasCursor,
  ...props
}: ListItemGroupProps) {
  return nodes.map((item, index) => (
    <ListItem
      key={index}
      item={item}
      number={number === null ? null : number + index}
      hasCursor={hasCursor && index === nodes.length - 1}
      {...props}
    />
  ));
}, areGroupPropsEqual);

const Block = memo(function Block({
  block,
  listDepth,
  hasCursor,
}: BlockPosition & { block: BlockNode }) {
  const { colors } = useTheme();
  switch (block.type) {
    case 'text':
      return <TextBlock block={block} hasCursor={hasCursor} />;
    case 'codeBlock':
      return <CodeBlock block={block} isStreaming={hasCursor} />;
    case 'math':
      return <DisplayFormula node={block} />;
    case 'table':
      return <Table block={block} />;
    case 'rule':
      return <View role="separator" style={[styles.rule, { backgroundColor: colors.border }]} />;
    case 'quote':
      return (
        <DirectionalView block={block} style={styles.quote}>
          <View style={[styles.quoteBar, { backgroundColor: colors.track }]} />
          <View style={styles.nestedBlocks}>
            <BlockList blocks={block.children} listDepth={listDepth} hasCursor={hasCursor} />
          </View>
        </DirectionalView>
      );
    case 'list': {
      const direction = detectBlockDirection(block);
      return (
        <View role="list" style={[styles.list, { direction }]}>
          {splitIntoGroups(block.items).map((items, index, groups) => (
            <ListItemGroup
              key={index}
              nodes={items}
              direction={direction}
              number={block.startNumber === null ? null : block.startNumber + index * GROUP_SIZE}
              listDepth={listDepth}
              hasCursor={hasCursor && index === groups.length - 1}
            />
          ))}
        </View>
      );
    }
  }
});

const BlockGroup = memo(function BlockGroup({
  nodes,
  listDepth,
  hasCursor,
}: BlockPosition & { nodes: BlockNode[] }) {
  return nodes.map((block, index) => (
    <Block
      key={index}
      block={block}
      listDepth={listDepth}
      hasCursor={hasCursor && index === nodes.length - 1}
    />
  ));
}, areGroupPropsEqual);

export function BlockList({
  blocks,
  listDepth,
  hasCursor,
}: BlockPosition & { blocks: BlockNode[] }) {
  return splitIntoGroups(blocks).map((nodes, index, groups) => (
    <BlockGroup
      key={index}
      nodes={nodes}
      listDepth={listDepth}
      hasCursor={hasCursor && index === groups.length - 1}
    />
  ));
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  nestedBlocks: { flex: 1, gap: spacing.sm },
  quote: { flexDirection: 'row', gap: spacing.md },
  quoteBar: { width: 3, borderRadius: radii.full },
  rule: { height: 1, marginVertical: spacing.sm },
});
