import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Button, Card, spacing, Text, useHasLargeText } from '../design';
import { APP_NAME, useFormatters } from '../i18n';
import { selectUser, useAppSelector } from '../state';

/** The signed-in address and the state of its subscription. */
export function AccountCard({ onGetPro }: { onGetPro: () => void }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatDate } = useFormatters();
  const user = useAppSelector(selectUser);
  if (!user) return null;
  const { email, isPro, subscription } = user;

  function describePlan(): string {
    if (!isPro) return t('billing.freePlan');
    if (!subscription) return t('billing.active');
    const date = formatDate(subscription.expiresAt);
    return subscription.willRenew ? t('billing.renewsOn', { date }) : t('billing.endsOn', { date });
  }

  return (
    <Card testID="account-card" style={styles.card}>
      {!hasLargeText && <Avatar icon={User} gradient="sky" />}
      <View style={[styles.texts, hasLargeText && styles.fullWidth]}>
        <Text font="semibold" numberOfLines={1} hasOwnDirection ellipsizeMode="middle">
          {email ?? APP_NAME}
        </Text>
        <Text variant="secondary" color="textMuted">
          {describePlan()}
        </Text>
      </View>
      {isPro ? (
        <Badge label={t('common.pro')} />
      ) : (
        <Button
          testID="settings-get-pro"
          size="small"
          label={t('common.getPro')}
          onPress={onGetPro}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, minWidth: '45%' },
  fullWidth: { minWidth: '100%' },
});
