import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../design';

export function SearchButton({ testID }: { testID: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      testID={testID}
      icon={Search}
      fill="surfaceRaised"
      label={t('common.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
