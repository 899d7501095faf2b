import { useTranslation } from 'react-i18next';

import { useToast } from '../../design';
import { useServices } from '../../native';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  return text => {
    clipboard.copyText(text);
    showToast({ message: t('common.copied') });
  };
}
