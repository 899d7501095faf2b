import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, ListRow } from '../design';
import { LANGUAGES } from '../i18n';
import type { ReplyLanguage } from './characterForm';

interface ReplyLanguageFieldProps {
  value: ReplyLanguage | null;
  onChange: (language: ReplyLanguage | null) => void;
}

export function ReplyLanguageField({ value, onChange }: ReplyLanguageFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = [{ tag: null, nativeName: t('characters.myLanguage') }, ...LANGUAGES];
  return (
    <View>
      <ListRow
        testID="reply-language-field"
        icon={Globe}
        title={t('characters.replyLanguage')}
        value={options.find(({ tag }) => tag === value)?.nativeName}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('characters.replyLanguage')}
        actions={options.map(({ tag, nativeName }) => ({
          label: nativeName,
          isSelected: tag === value,
          onPress: () => onChange(tag),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
