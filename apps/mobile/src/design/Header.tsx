import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from './BackButton';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { useHasLargeText, useIsCompact } from './windowSize';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button and a compact title. Without it the title is large, as on tab screens. */
  onBack?: () => void;
  /** Shown before the title: an avatar or the logo. */
  leading?: ReactNode;
  onTitlePress?: () => void;
  hasBorder?: boolean;
  /** A labeled button at the end. With large text it moves below a title that needs the row. */
  action?: ButtonProps;
  /** The icon buttons at the end of the header. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  leading,
  onTitlePress,
  hasBorder,
  action,
  children,
}: HeaderProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const isWrappable = hasLargeText && action !== undefined;
  const identityStyle = [styles.identity, isWrappable ? styles.titleWidth : styles.fill];
  const largeVariant = leading || isCompact ? 'heading' : 'title';
  const identity = (
    <>
      {!(hasLargeText && onBack) && leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={onBack ? 'subheading' : largeVariant}
          numberOfLines={subtitle ? 1 : 2}
          hasOwnDirection
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1} hasOwnDirection>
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
        isWrappable && styles.wrappable,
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
      {action && <Button size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  large: { minHeight: 64, paddingStart: spacing.screen, paddingEnd: spacing.screen - 2 },
  compact: { minHeight: 54, paddingStart: spacing.xs, paddingEnd: spacing.md },
  fill: { flex: 1 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  wrappable: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  // The back button takes the rest of the narrowest window.
  titleWidth: { flexGrow: 1, maxWidth: '84%' },
  titles: { flexShrink: 1, paddingVertical: spacing.xs },
});
