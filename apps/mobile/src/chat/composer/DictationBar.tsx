import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasErrorCode } from '../../api';
import { IconButton, MIN_TOUCH_SIZE, Notice, spacing, Spinner, Text, Waveform } from '../../design';
import { PermissionNotice } from '../../device';
import { useErrorMessage, useFormatters } from '../../i18n';
import type { Dictation } from './useDictation';

const LEVEL_COUNT = 40;
/** With large text, the permission notice would push the composer off the screen. */
const MAX_NOTICE_HEIGHT_FRACTION = 0.35;

/** Explains why the last dictation did not start or gave no text. */
export function DictationNotice({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { recording, error, retry } = dictation;
  const maxHeight = useWindowDimensions().height * MAX_NOTICE_HEIGHT_FRACTION;
  if (recording.isPermissionRefused) {
    return (
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight }}
      >
        <PermissionNotice name="microphone" />
      </ScrollView>
    );
  }
  if (recording.status === 'failed')
    return <Notice tone="danger" message={t('chat.microphoneUnavailable')} />;
  if (!error) return null;
  const action = hasErrorCode(error, 'no_speech')
    ? undefined
    : { label: t('common.retry'), onPress: retry };
  return (
    <Notice
      testID="dictation-error"
      tone="danger"
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

export function DictationBar({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { level, durationSec, stop } = dictation.recording;
  const navigation = useNavigation();
  // The microphone must not stay on under a screen that hides this bar.
  useEffect(() => navigation.addListener('blur', () => void stop()), [navigation, stop]);
  const [meter, setMeter] = useState({
    durationSec: 0,
    levels: Array<number>(LEVEL_COUNT).fill(0),
  });
  if (durationSec > meter.durationSec)
    setMeter({ durationSec, levels: [...meter.levels.slice(1), level] });
  return (
    <View testID="dictation-bar" style={styles.bar}>
      <IconButton
        testID="dictation-cancel"
        icon={X}
        color="textMuted"
        label={t('common.cancel')}
        onPress={dictation.cancel}
      />
      <Waveform
        peaks={meter.levels}
        progress={1}
        color="accent"
        height={28}
        style={styles.waveform}
      />
      <Text testID="dictation-timer" variant="secondary" color="textMuted" isTabular>
        {formatDuration(meter.durationSec)}
      </Text>
      {dictation.isTranscribing ? (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      ) : (
        <IconButton
          testID="dictation-done"
          icon={Check}
          color="onAccent"
          fill="accent"
          size={38}
          label={t('common.done')}
          onPress={() => void stop()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  waveform: { flex: 1 },
  spinner: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
