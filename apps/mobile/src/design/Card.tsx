import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from './theme';
import { radii, spacing } from './tokens';

interface CardProps extends ViewProps {
  /** Lays the children out as rows with dividers between them. */
  isList?: boolean;
}

export function Card({ isList = false, style, children, ...props }: CardProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        isList && styles.list,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...props}
    >
      {isList
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <Fragment key={row.key}>
                {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
                {row}
              </Fragment>
            ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, padding: spacing.lg },
  list: { paddingVertical: 0 },
  divider: { height: 1 },
});
