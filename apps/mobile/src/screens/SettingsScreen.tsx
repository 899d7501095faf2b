import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';

import { AccountCard, ManageSubscriptionRow } from '../billing';
import { Card, FormScrollView, Header, ListRow, Screen, Text } from '../design';
import { APP_NAME, getActiveLanguage } from '../i18n';
import { useServices } from '../native';
import type { TabScreenProps } from '../navigation/types';
import { DeleteAccountRow, ExportRow, SignOutRow, ThemeRow } from '../settings';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { version } = useServices().config;

  return (
    <Screen testID="settings-screen" hasTabBar>
      <Header title={t('tabs.settings')} />
      <FormScrollView>
        <AccountCard onGetPro={() => navigation.navigate('Paywall')} />
        <Card isList>
          <ListRow
            testID="settings-language"
            icon={Globe}
            title={t('settings.language')}
            value={getActiveLanguage().nativeName}
            hasChevron
            onPress={() => navigation.navigate('Language')}
          />
          <ThemeRow />
          <ListRow
            testID="settings-instructions"
            icon={UserPen}
            title={t('settings.instructions.title')}
            hasChevron
            onPress={() => navigation.navigate('PersonalInstructions')}
          />
        </Card>
        <Card isList>
          <ManageSubscriptionRow />
          <ListRow
            testID="settings-privacy"
            icon={ShieldCheck}
            title={t('privacy.title')}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
          <ExportRow />
        </Card>
        <Card isList>
          <SignOutRow />
          <DeleteAccountRow />
        </Card>
        <Text variant="caption" color="textMuted" isCentered>
          {APP_NAME} {version}
        </Text>
      </FormScrollView>
    </Screen>
  );
}
