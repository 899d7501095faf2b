import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

export interface StateMessageProps {
  illustration: ReactNode;
  message: string;
  detail?: string;
  action?: ButtonProps;
  /** For the outcome of something that the user did, such as a search without results. */
  isAnnounced?: boolean;
  testID?: string;
}

/** The centred layout that empty and error states share. It scrolls when large text overflows. */
export function StateMessage({
  illustration,
  message,
  detail,
  action,
  isAnnounced = false,
  testID,
}: StateMessageProps) {
  useAnnouncement(isAnnounced ? message : null);
  return (
    <ScrollView
      testID={testID}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {illustration}
      <View style={styles.texts}>
        <Text font="semibold" color="textSecondary" isCentered>
          {message}
        </Text>
        {detail ? (
          <Text variant="secondary" color="textMuted" isCentered>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && <Button testID={testID && `${testID}-action`} size="small" {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
