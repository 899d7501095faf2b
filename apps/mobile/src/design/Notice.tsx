import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { applyOpacity } from './colors';
import { Icon, type IconComponent } from './Icon';
import { joinDetails } from './joinDetails';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: 'info' | 'warning' | 'danger';
  icon?: IconComponent;
  action?: ButtonProps;
  testID?: string;
}

/** An inline message: an error beside its form, a denied permission, or a hint. */
export function Notice({ message, title, tone = 'info', icon, action, testID }: NoticeProps) {
  const { colors } = useTheme();
  const isInfo = tone === 'info';
  const color = isInfo ? 'accent' : tone;
  useAnnouncement(isInfo ? null : joinDetails(title, message));
  return (
    <View
      testID={testID}
      role={isInfo ? 'status' : 'alert'}
      style={[
        styles.notice,
        {
          backgroundColor: applyOpacity(colors[color], 0.08),
          borderColor: applyOpacity(colors[color], 0.3),
        },
      ]}
    >
      <Icon icon={icon ?? (isInfo ? Info : TriangleAlert)} color={color} />
      <View style={styles.content}>
        {title ? (
          <Text variant="secondary" font="semibold">
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={title ? 'textSecondary' : 'text'}>
          {message}
        </Text>
        {action && (
          <Button
            testID={testID && `${testID}-action`}
            variant="text"
            size="small"
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginStart: -5, marginBottom: -spacing.md },
});
