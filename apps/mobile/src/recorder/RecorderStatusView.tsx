import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { Button, Icon, Spinner, Text } from '../design';
import { useElapsedSec } from '../device';
import { useFormatters } from '../i18n';
import { useServices } from '../native';
import { selectRecorder, useAppDispatch, useAppSelector } from '../state';
import { cancelCapture } from './capture';
import { RecordDial } from './RecordDial';
import { RecorderStage } from './RecorderStage';
import { SaveFailure } from './SaveFailure';

// The dial has a fixed size, so its text cannot follow the system text size all the way.
const MAX_DIAL_FONT_SCALE = 1.2;

function RecordingStage({ startedAtMs }: { startedAtMs: number }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { screenRecorder } = useServices();
  const elapsedSec = useElapsedSec(startedAtMs);
  const stopAction = {
    label: t('common.stop'),
    onPress: () => void screenRecorder.stop(),
    testID: 'recorder-stop',
  };
  return (
    <RecorderStage
      testID="recorder-recording"
      title={t('recorder.recordingTitle')}
      hint={t('recorder.recordingHint')}
      graphic={
        <RecordDial isPulsing action={stopAction}>
          <Icon icon={Square} size={32} color="onAccent" isFilled />
          <Text
            testID="recorder-elapsed"
            variant="subheading"
            color="onAccent"
            isTabular
            maxFontSizeMultiplier={MAX_DIAL_FONT_SCALE}
          >
            {formatDuration(elapsedSec)}
          </Text>
        </RecordDial>
      }
    />
  );
}

export function RecorderStatusView({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const recorder = useAppSelector(selectRecorder);
  const busyDial = (
    <RecordDial>
      <Spinner color="onAccent" />
    </RecordDial>
  );
  const cancelButton = (
    <Button
      testID="recorder-cancel"
      variant="secondary"
      size="small"
      label={t('common.cancel')}
      onPress={() => dispatch(cancelCapture())}
    />
  );

  switch (recorder.status) {
    case 'idle':
    case 'captureFailed':
      return (
        <RecorderStage
          testID="recorder-idle"
          title={t('recorder.title')}
          hint={t('recorder.hint')}
          graphic={
            <RecordDial
              action={{ label: t('recorder.start'), onPress: onStart, testID: 'recorder-start' }}
            >
              <Text
                variant="subheading"
                color="onAccent"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_DIAL_FONT_SCALE}
              >
                {t('recorder.start')}
              </Text>
            </RecordDial>
          }
        />
      );
    case 'awaitingConsent':
      return (
        <RecorderStage
          testID="recorder-consent"
          graphic={busyDial}
          title={t('recorder.consentTitle')}
          hint={t('recorder.consentHint')}
        />
      );
    case 'countingDown':
      return (
        <RecorderStage
          testID="recorder-countdown"
          announcement={formatNumber(recorder.remainingSec)}
          title={t('recorder.countdownTitle')}
          graphic={
            <RecordDial>
              <Text variant="display" color="onAccent" maxFontSizeMultiplier={MAX_DIAL_FONT_SCALE}>
                {formatNumber(recorder.remainingSec)}
              </Text>
            </RecordDial>
          }
        >
          {cancelButton}
        </RecorderStage>
      );
    case 'starting':
      return (
        <RecorderStage
          testID="recorder-starting"
          graphic={busyDial}
          title={t('recorder.countdownTitle')}
        >
          {cancelButton}
        </RecorderStage>
      );
    case 'recording':
      return <RecordingStage startedAtMs={recorder.startedAtMs} />;
    case 'saving':
    case 'copyingToGallery':
    case 'saved':
      return (
        <RecorderStage
          testID="recorder-saving"
          graphic={busyDial}
          title={t('recorder.savingTitle')}
        />
      );
    case 'saveFailed':
      return <SaveFailure isStorageFull={recorder.isStorageFull} />;
  }
}
