import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../api';
import { spacing, Text, TintedIcon, useHasLargeText } from '../design';

const FACTS = [
  { name: 'sent', icon: Send },
  { name: 'protected', icon: Lock },
  { name: 'kept', icon: Archive },
] as const;

/** What happens to the user's content. The stores require that it names the AI recipients. */
export function PrivacyFacts() {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const recipients = api.useGetConfigQuery().data?.aiRecipients;

  return (
    <View style={styles.facts}>
      {FACTS.map(({ name, icon }) => (
        <View key={name} style={styles.fact}>
          {!hasLargeText && <TintedIcon icon={icon} color="accent" size={40} />}
          <View style={styles.texts}>
            <Text font="semibold">{t(`privacy.facts.${name}.title`)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`privacy.facts.${name}.text`)}
            </Text>
            {name === 'sent' && recipients && recipients.length > 0 && (
              <Text variant="secondary" font="semibold" color="textSecondary">
                {t('privacy.recipients', { names: recipients.join(', ') })}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.lg },
  fact: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
