import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel, spacing } from '../../design';

interface OptionGroupProps {
  label: string;
  children: ReactNode;
}

export function OptionGroup({ label, children }: OptionGroupProps) {
  return (
    <View style={styles.group}>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
