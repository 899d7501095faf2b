import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import { ListRow, useToast } from '../design';
import { useServices } from '../native';
import { syncNow, useAppDispatch } from '../state';

export function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const showToast = useToast();
  const dispatch = useAppDispatch();

  async function openSubscriptionManagement(): Promise<void> {
    const outcome = await billing.openSubscriptionManagement();
    if (outcome === 'failed') showToast({ message: t('billing.storeUnavailable') });
    else await dispatch(syncNow());
  }

  return (
    <ListRow
      testID="settings-subscription"
      icon={CreditCard}
      title={t('billing.manage')}
      hasChevron
      onPress={() => void openSubscriptionManagement()}
    />
  );
}
