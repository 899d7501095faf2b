import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Input, Sheet, Text } from '../../design';
import { detectTextDirection, getDirectionStyle } from '../../markdown';

interface SelectTextSheetProps {
  text: string;
  isVisible: boolean;
  onClose: () => void;
}

export function SelectTextSheet({ text, ...modalProps }: SelectTextSheetProps) {
  const { t } = useTranslation();
  const style = getDirectionStyle(detectTextDirection(text));
  // On iOS a selectable Text can only be copied whole; on Android a read-only input cannot be selected.
  return (
    <Sheet testID="select-text-sheet" title={t('chat.selectText')} {...modalProps}>
      {Platform.OS === 'ios' ? (
        <Input value={text} multiline readOnly scrollEnabled={false} style={style} />
      ) : (
        <Text selectable style={style}>
          {text}
        </Text>
      )}
    </Sheet>
  );
}
