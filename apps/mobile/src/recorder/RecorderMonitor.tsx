import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../design';
import { useLatest } from '../device';
import {
  recorderTransitioned,
  selectRecorder,
  selectRecordingById,
  useAppDispatch,
  useAppSelector,
  type RecorderState,
} from '../state';
import { useCaptureEvents } from './useCaptureEvents';

/** Follows a capture from any screen, and reports how it ended. Renders nothing. */
export function RecorderMonitor() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const recorder = useAppSelector(selectRecorder);
  const isInGallery = useAppSelector(
    state =>
      recorder.status === 'saved' && selectRecordingById(state, recorder.recordingId)?.isInGallery
  );
  useCaptureEvents();

  const reportOutcomeRef = useLatest((outcome: RecorderState) => {
    const isOnRecorderScreen = navigation.getState()?.routes.at(-1)?.name === 'Recorder';
    const label = t('recorder.view');
    if (outcome.status === 'saved') {
      const openViewer = () => navigation.navigate('MediaViewer', { mediaId: outcome.recordingId });
      const message = isInGallery ? t('recorder.saved') : t('recorder.savedToLibrary');
      dispatch(recorderTransitioned({ status: 'idle' }));
      showToast({
        message,
        action: isOnRecorderScreen ? undefined : { label, onPress: openViewer },
      });
      if (isOnRecorderScreen) openViewer();
    } else if (isOnRecorderScreen) {
      return;
    } else if (outcome.status === 'captureFailed') {
      showToast({ message: t(`recorder.${outcome.reason}`) });
    } else if (outcome.status === 'saveFailed') {
      const action = { label, onPress: () => navigation.navigate('Recorder') };
      showToast({ message: t('recorder.saveFailedTitle'), action });
    }
  });
  // An outcome that was restored at launch has already been reported.
  const [restoredState] = useState(recorder);
  useEffect(() => {
    if (recorder !== restoredState) reportOutcomeRef.current(recorder);
  }, [recorder, reportOutcomeRef, restoredState]);

  return null;
}
