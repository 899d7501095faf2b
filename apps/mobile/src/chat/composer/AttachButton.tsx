import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, toolIcons, type SheetAction } from '../../design';
import { usePhotoSourceActions, type PhotoUpload } from '../../device';

interface AttachButtonProps {
  upload: PhotoUpload;
  remainingPhotoCount: number;
  isDisabled: boolean;
}

export function AttachButton({ upload, remainingPhotoCount, isDisabled }: AttachButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const photoActions = usePhotoSourceActions(upload, remainingPhotoCount);
  const actions: SheetAction[] = [
    ...photoActions.map(action => ({ ...action, isDisabled: remainingPhotoCount <= 0 })),
    {
      testID: 'attach-pdf',
      label: t('chat.addPdf'),
      icon: toolIcons.pdf,
      onPress: () => navigation.navigate('Documents', { shouldPick: true }),
    },
    {
      testID: 'attach-audio',
      label: t('chat.addAudio'),
      icon: toolIcons.transcribe,
      onPress: () => navigation.navigate('Transcribe', { shouldPick: true }),
    },
  ];
  return (
    <>
      <IconButton
        testID="composer-attach"
        icon={Plus}
        iconSize={22}
        color="textSecondary"
        label={t('chat.attach')}
        isDisabled={isDisabled}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet actions={actions} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}
