import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text, useAnnouncement } from '../design';

interface RecorderStageProps {
  graphic: ReactNode;
  title: string;
  hint?: string;
  /** What a screen reader says about this state; the default is `title`. */
  announcement?: string;
  children?: ReactNode;
  testID: string;
}

/** The layout that every recorder state shares. */
export function RecorderStage({
  graphic,
  title,
  hint,
  announcement = title,
  children,
  testID,
}: RecorderStageProps) {
  useAnnouncement(announcement);
  return (
    <View testID={testID} style={styles.stage}>
      {graphic}
      <View style={styles.caption}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {hint && (
          <Text variant="secondary" color="textMuted" isCentered>
            {hint}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  // The minimum height keeps the dial in place from one state to the next.
  caption: { minHeight: 88, maxWidth: 280, alignItems: 'center', gap: spacing.sm },
});
