import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Input, Sheet, Text } from '../../design';

interface SelectTextSheetProps {
  text: string;
  isVisible: boolean;
  onClose: () => void;
}

export function SelectTextSheet({ text, ...modalProps }: SelectTextSheetProps) {
  const { t } = useTranslation();
  // On iOS a selectable Text can only be copied whole; on Android a read-only input cannot be selected.
  return (
    <Sheet testID="select-text-sheet" title={t('chat.selectText')} {...modalProps}>
      {Platform.OS === 'ios' ? (
        <Input value={text} multiline readOnly scrollEnabled={false} />
      ) : (
        <Text selectable>{text}</Text>
      )}
    </Sheet>
  );
}
