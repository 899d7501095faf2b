import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../design';
import { useLatest } from '../../device';
import { useAppDispatch, type AudioRecording } from '../../state';
import { recoverAudioRecordings } from './recordingStorage';

/** Stores what a killed process or an expired session was recording, and says so. Renders nothing. */
export function RecordingRecovery() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const reportResultsRef = useLatest((results: (AudioRecording | null)[]) => {
    if (results.some(Boolean)) {
      const onPress = () => navigation.navigate('Transcribe');
      showToast({
        message: t('transcribe.recovered'),
        action: { label: t('recorder.view'), onPress },
      });
    } else if (results.length > 0) {
      showToast({ message: t('recorder.interrupted') });
    }
  });
  useEffect(() => {
    void dispatch(recoverAudioRecordings()).then(results => reportResultsRef.current(results));
  }, [dispatch, reportResultsRef]);

  return null;
}
