import { useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { spacing, Text, useTheme } from '../../design';
import type { MathNode } from '../nodes';
import type * as TexRenderer from '../renderTex';

/** The x-height of body text. */
const POINTS_PER_EX = 8.2;
/** An inline formula cannot wrap, so a wider one is scaled down to this share of the window. */
const MAX_INLINE_WIDTH_FRACTION = 0.75;

function useRenderedFormula(tex: string, isDisplay: boolean): TexRenderer.RenderedFormula | null {
  return useMemo(() => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- MathJax is 1.8 MB of bytecode, so it is evaluated on first use.
    const { renderTex }: typeof TexRenderer = require('../renderTex');
    return renderTex(tex, isDisplay);
  }, [tex, isDisplay]);
}

interface FormulaImageProps {
  formula: TexRenderer.RenderedFormula;
  label: string;
  pointsPerEx: number;
  baselineOffset?: number;
}

function FormulaImage({ formula, label, pointsPerEx, baselineOffset = 0 }: FormulaImageProps) {
  const { colors } = useTheme();
  const size = { width: formula.widthEx * pointsPerEx, height: formula.heightEx * pointsPerEx };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[size, { transform: [{ translateY: baselineOffset }] }]}
    >
      <SvgXml xml={formula.svg} color={colors.text} {...size} />
    </View>
  );
}

export function InlineFormula({ node }: { node: MathNode }) {
  const { width, fontScale } = useWindowDimensions();
  const formula = useRenderedFormula(node.tex, false);
  if (!formula) return node.source;
  const maxPointsPerEx = (width * MAX_INLINE_WIDTH_FRACTION) / formula.widthEx;
  const pointsPerEx = Math.min(POINTS_PER_EX * fontScale, maxPointsPerEx);
  return (
    <FormulaImage
      formula={formula}
      label={node.tex}
      pointsPerEx={pointsPerEx}
      baselineOffset={formula.depthEx * pointsPerEx}
    />
  );
}

export function DisplayFormula({ node }: { node: MathNode }) {
  const { fontScale } = useWindowDimensions();
  const formula = useRenderedFormula(node.tex, true);
  if (!formula) return <Text variant="code">{node.source}</Text>;
  return (
    <ScrollView
      horizontal
      focusable
      style={{ direction: 'ltr' }}
      contentContainerStyle={styles.display}
    >
      <FormulaImage formula={formula} label={node.tex} pointsPerEx={POINTS_PER_EX * fontScale} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
});
