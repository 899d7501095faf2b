import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, Spinner } from '../design';
import {
  selectHasUnsavedRecordings,
  signOut,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../state';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnsavedRecordings = useAppSelector(selectHasUnsavedRecordings);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { run, isPending } = useAsyncAction();

  return (
    <>
      <ListRow
        testID="settings-sign-out"
        icon={LogOut}
        title={t('settings.signOut.action')}
        aria-busy={isPending}
        trailing={isPending && <Spinner color="textMuted" />}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('settings.signOut.title')}
        message={
          hasUnsavedRecordings
            ? t('settings.signOut.recordingsWarning')
            : t('settings.signOut.message')
        }
        confirmLabel={t('settings.signOut.action')}
        isDestructive={hasUnsavedRecordings}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => run(() => dispatch(signOut()))}
      />
    </>
  );
}
