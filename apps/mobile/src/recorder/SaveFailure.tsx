import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ConfirmDialog, spacing, TintedIcon } from '../design';
import { useAppDispatch } from '../state';
import { discardCapture, finishCapture } from './capture';
import { RecorderStage } from './RecorderStage';

export function SaveFailure({ isStorageFull }: { isStorageFull: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <RecorderStage
      testID="recorder-save-failed"
      graphic={<TintedIcon icon={HardDrive} color="warning" size={88} isRound />}
      title={t('recorder.saveFailedTitle')}
      hint={isStorageFull ? t('recorder.storageFull') : t('errors.unknown')}
    >
      <Button
        testID="recorder-retry"
        label={t('common.retry')}
        style={styles.retry}
        onPress={() => void dispatch(finishCapture())}
      />
      <Button
        testID="recorder-discard"
        variant="text"
        label={t('common.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('recorder.discardTitle')}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={() => void dispatch(discardCapture())}
        onClose={() => setIsConfirming(false)}
      />
    </RecorderStage>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'stretch', marginTop: spacing.lg },
});
