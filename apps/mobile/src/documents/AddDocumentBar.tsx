import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, Notice, Text } from '../design';
import { selectQuota, selectRemainingQuota, useAppSelector } from '../state';
import type { AddDocumentAction } from './useAddDocument';

export function AddDocumentBar({ action }: { action: AddDocumentAction }) {
  const { t } = useTranslation();
  const limit = useAppSelector(state => selectQuota(state)?.usage.document.limit);
  const remaining = useAppSelector(state => selectRemainingQuota(state, 'document'));
  return (
    <BottomBar>
      {action.errorMessage !== null && (
        <Notice testID="document-pick-error" tone="danger" message={action.errorMessage} />
      )}
      <Button
        testID="add-pdf"
        icon={Plus}
        label={t('documents.add')}
        isDisabled={action.isDisabled}
        onPress={action.start}
      />
      {limit !== undefined && (
        <Text testID="document-quota" variant="caption" color="textMuted" isCentered>
          {t('documents.remaining', { remaining, count: limit })}
        </Text>
      )}
    </BottomBar>
  );
}
