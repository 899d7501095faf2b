import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmDialog, ListRow } from '../design';

interface DeleteCharacterButtonProps {
  isDisabled: boolean;
  onConfirm: () => void;
}

export function DeleteCharacterButton({ isDisabled, onConfirm }: DeleteCharacterButtonProps) {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Card isList>
        <ListRow
          testID="character-delete"
          icon={Trash}
          title={t('characters.delete')}
          isDestructive
          isDisabled={isDisabled}
          onPress={() => setIsDialogVisible(true)}
        />
      </Card>
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('characters.deleteTitle')}
        message={t('characters.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={onConfirm}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
