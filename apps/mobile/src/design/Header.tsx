import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from './BackButton';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { useHasLargeText, useIsCompact } from './windowWidth';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button and a compact title. Without it the title is large, as on tab screens. */
  onBack?: () => void;
  /** Shown before the title: an avatar or the logo. */
  leading?: ReactNode;
  onTitlePress?: () => void;
  hasBorder?: boolean;
  /** The actions at the end of the header. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  leading,
  onTitlePress,
  hasBorder,
  children,
}: HeaderProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const identityStyle = [styles.identity, hasLargeText && styles.halfWidth];
  const largeVariant = leading || isCompact ? 'heading' : 'title';
  const identity = (
    <>
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={onBack ? 'subheading' : largeVariant}
          numberOfLines={subtitle ? 1 : 2}
          hasOwnDirection
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            hasOwnDirection
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View
      style={[
        styles.header,
        onBack ? styles.compact : styles.large,
        hasLargeText && styles.wrappable,
        hasBorder && { borderBottomWidth: 1, borderColor: colors.border },
      ]}
    >
      {onBack && <BackButton onPress={onBack} />}
      {onTitlePress ? (
        <Touchable testID="header-title" style={identityStyle} onPress={onTitlePress}>
          {identity}
        </Touchable>
      ) : (
        <View style={identityStyle}>{identity}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  large: { minHeight: 64, paddingStart: spacing.screen, paddingEnd: spacing.screen - 2 },
  compact: { minHeight: 54, paddingStart: spacing.xs, paddingEnd: spacing.md },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  // A labeled action moves below the title when it would leave the title less than half the row.
  wrappable: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  halfWidth: { minWidth: '50%' },
  titles: { flexShrink: 1, paddingVertical: spacing.xs },
});
