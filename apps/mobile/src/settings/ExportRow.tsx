import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { ListRow, Spinner, useToast } from '../design';
import { useErrorToast } from '../device';
import { useAppDispatch, useAsyncAction } from '../state';
import { exportAccountData } from './accountActions';

export function ExportRow() {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const { run, isPending } = useAsyncAction();

  async function exportData(): Promise<void> {
    try {
      if (await dispatch(exportAccountData())) showToast({ message: t('settings.exported') });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <ListRow
      testID="settings-export"
      icon={Download}
      title={t('settings.export')}
      aria-busy={isPending}
      hasChevron={!isPending}
      trailing={isPending && <Spinner color="textMuted" />}
      onPress={() => run(exportData)}
    />
  );
}
