import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ProgressBar, spacing, Text } from '../../design';
import { selectIsPro, selectQuota, selectRemainingQuota, useAppSelector } from '../../state';

/** Today's remaining minutes, and the share of them that `costMinutes` would use. */
export function MinutesCard({ costMinutes }: { costMinutes?: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const limit = useAppSelector(selectQuota)?.usage.transcriptionMinute.limit;
  const remaining =
    useAppSelector(state => selectRemainingQuota(state, 'transcriptionMinute')) ?? 0;
  if (limit === undefined) return null;

  function describeUsage() {
    if (costMinutes === undefined) {
      return {
        text: t('transcribe.minutesLeft', { count: remaining }),
        progress: remaining / Number(limit),
      };
    }
    if (costMinutes > remaining) {
      return { text: t('transcribe.overLimit', { cost: costMinutes, remaining }), progress: 1 };
    }
    return {
      text: t('transcribe.cost', { cost: costMinutes, count: remaining }),
      progress: costMinutes / remaining,
    };
  }

  const { text, progress } = describeUsage();
  const isOverLimit = (costMinutes ?? 0) > remaining;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text
          testID="transcribe-minutes"
          variant="secondary"
          color={isOverLimit ? 'warning' : 'textMuted'}
          style={styles.text}
        >
          {text}
        </Text>
        {!isPro && (
          <Button
            testID="transcribe-get-pro"
            size="small"
            variant="text"
            label={t('common.getPro')}
            onPress={() =>
              navigation.navigate(
                'Paywall',
                isOverLimit ? { quotaType: 'transcriptionMinute' } : {}
              )
            }
          />
        )}
      </View>
      <ProgressBar
        label={text}
        progress={progress}
        color={isOverLimit ? 'warning' : 'transcribe'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  row: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  text: { flex: 1, minWidth: '55%' },
});
