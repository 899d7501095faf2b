import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useHasLargeText } from './windowSize';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Limits the title and the subtitle, for rows that show users' text. */
  numberOfLines?: number;
  /** Overrides `numberOfLines` for the subtitle. */
  subtitleLineCount?: number;
  icon?: IconComponent;
  /** Shown in place of `icon`: an avatar, a tinted icon or a thumbnail. */
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  hasChevron?: boolean;
  /** Shows the row's state at the end of the pressable area. */
  indicator?: ReactNode;
  /** Shown after the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  numberOfLines,
  subtitleLineCount = numberOfLines,
  icon,
  leading,
  value,
  hasChevron,
  indicator,
  trailing,
  isDestructive,
  style,
  ...props
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  // A title that is never truncated moves the value to the next line before it breaks a word.
  const isValueWrappable = Boolean(value) && (numberOfLines === undefined || hasLargeText);
  // A control moves below a title and a subtitle that are never truncated.
  const isStacked = hasLargeText && Boolean(subtitle && trailing) && numberOfLines === undefined;
  const contentStyle = [styles.content, isStacked && styles.fullWidth];
  const content = (
    <>
      {/* Large text needs the width of a decorative picture in the fullest rows. */}
      {!(hasLargeText && subtitle && trailing) && leading}
      {icon && !hasLargeText && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      <View style={[styles.textsAndValue, isValueWrappable && styles.wrappable]}>
        <View style={isValueWrappable ? styles.wrappableTexts : styles.texts}>
          <Text
            font={leading || subtitle ? 'semibold' : 'regular'}
            color={isDestructive ? 'danger' : 'text'}
            numberOfLines={numberOfLines}
            hasOwnDirection={numberOfLines !== undefined}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="secondary"
              color="textMuted"
              numberOfLines={subtitleLineCount}
              hasOwnDirection={subtitleLineCount === 1}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="secondary" color="textMuted" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {indicator}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" isDirectional />}
    </>
  );
  return (
    <View style={[styles.row, isStacked && styles.stackedRow, style]}>
      {props.onPress ? (
        <Touchable style={contentStyle} {...props}>
          {content}
        </Touchable>
      ) : (
        <View testID={props.testID} style={contentStyle}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: 10,
  },
  textsAndValue: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrappable: { flexWrap: 'wrap' },
  texts: { flex: 1 },
  wrappableTexts: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
  stackedRow: { flexWrap: 'wrap', rowGap: 0, paddingBottom: spacing.xs },
  fullWidth: { minWidth: '100%' },
});
