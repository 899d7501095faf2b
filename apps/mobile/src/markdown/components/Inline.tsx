import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fonts, useTheme } from '../../design';
import { useServices } from '../../native';
import type { InlineNode } from '../nodes';
import { CitationMarker } from './CitationScope';
import { InlineFormula } from './Formula';

interface FontStyle {
  isBold?: boolean;
  isItalic?: boolean;
}

function getFontFamily({ isBold, isItalic }: FontStyle): string {
  if (!isBold) return fonts.italic;
  return isItalic ? fonts.boldItalic : fonts.bold;
}

function Link({ url, children }: { url: string; children: ReactNode }) {
  const { colors } = useTheme();
  const { links } = useServices();
  return (
    <Text
      role="link"
      style={[styles.link, { color: colors.accent }]}
      onPress={() => void links.openUrl(url)}
    >
      {children}
    </Text>
  );
}

function InlineCode({ text }: { text: string }) {
  const { colors } = useTheme();
  return <Text style={[styles.code, { backgroundColor: colors.surfaceRaised }]}>{text}</Text>;
}

function renderNodes(nodes: InlineNode[], fontStyle: FontStyle): ReactNode[] {
  return nodes.map((node, index) => {
    switch (node.type) {
      case 'text':
        return node.text;
      case 'code':
        return <InlineCode key={index} text={node.text} />;
      case 'math':
        return <InlineFormula key={index} node={node} />;
      case 'citation':
        return <CitationMarker key={index} node={node} />;
      case 'link':
        return (
          <Link key={index} url={node.url}>
            {renderNodes(node.children, fontStyle)}
          </Link>
        );
      case 'strikethrough':
        return (
          <Text key={index} style={styles.strikethrough}>
            {renderNodes(node.children, fontStyle)}
          </Text>
        );
      case 'strong':
      case 'emphasis': {
        const nestedStyle = {
          ...fontStyle,
          [node.type === 'strong' ? 'isBold' : 'isItalic']: true,
        };
        return (
          <Text key={index} style={{ fontFamily: getFontFamily(nestedStyle) }}>
            {renderNodes(node.children, nestedStyle)}
          </Text>
        );
      }
    }
  });
}

/** Renders inside a `Text`, whose size and color it inherits. */
export function InlineList({ nodes, isBold }: { nodes: InlineNode[]; isBold: boolean }) {
  return renderNodes(nodes, { isBold });
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.mono, fontSize: 14, borderRadius: 4 },
  link: { textDecorationLine: 'underline' },
  strikethrough: { textDecorationLine: 'line-through' },
});
