import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { spacing } from './tokens';

export interface StateMessageProps {
  illustration: ReactNode;
  message: string;
  detail?: string;
  action?: ButtonProps;
  testID?: string;
}

/** The centred layout that empty and error states share. */
export function StateMessage({ illustration, message, detail, action, testID }: StateMessageProps) {
  return (
    <View testID={testID} style={styles.container}>
      {illustration}
      <View aria-live="polite" style={styles.texts}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
