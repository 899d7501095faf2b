import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Card, FormScrollView, Header, ListRow, Screen } from '../design';
import { useOpenLegalPage } from '../device/LegalLinks';
import type { RootScreenProps } from '../navigation/types';
import { ConsentSwitch, PrivacyFacts } from '../settings';

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen testID="privacy-screen">
      <Header title={t('privacy.title')} onBack={navigation.goBack} />
      <FormScrollView>
        <Card>
          <PrivacyFacts />
        </Card>
        <ConsentSwitch />
        <Card isList>
          <ListRow
            role="link"
            icon={FileText}
            title={t('privacy.policy')}
            hasChevron
            onPress={() => openLegalPage('privacy')}
          />
          <ListRow
            role="link"
            icon={Scale}
            title={t('privacy.terms')}
            hasChevron
            onPress={() => openLegalPage('terms')}
          />
        </Card>
      </FormScrollView>
    </Screen>
  );
}
