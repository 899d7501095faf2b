import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, PromptDialog, useToast } from '../design';
import { useErrorMessage } from '../i18n';
import { selectUser, useAppDispatch, useAppSelector, useAsyncAction } from '../state';
import { deleteAccount } from './accountActions';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const willRenew = useAppSelector(state => selectUser(state)?.subscription?.willRenew);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { run, isPending, error, clearError } = useAsyncAction();

  const paragraphs = [t('settings.deletion.message')];
  if (willRenew) paragraphs.push(t('settings.deletion.subscriptionWarning'));

  function handleSubmit(): void {
    run(async () => {
      await dispatch(deleteAccount());
      showToast({ message: t('settings.deletion.done') });
    });
  }

  return (
    <>
      <ListRow
        testID="settings-delete"
        icon={Trash}
        title={t('settings.deletion.action')}
        isDestructive
        onPress={() => setIsDialogVisible(true)}
      />
      <PromptDialog
        isVisible={isDialogVisible}
        title={t('settings.deletion.title')}
        message={paragraphs.join('\n\n')}
        label={t('settings.deletion.prompt', { word: CONFIRMATION_WORD })}
        placeholder={CONFIRMATION_WORD}
        autoCapitalize="characters"
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={isPending}
        error={error ? getErrorMessage(error) : null}
        validate={text => text === CONFIRMATION_WORD}
        onSubmit={handleSubmit}
        onClose={() => setIsDialogVisible(false)}
        onClosed={clearError}
      />
    </>
  );
}
