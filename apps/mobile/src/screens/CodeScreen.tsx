import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeForm } from '../auth';
import { FormScrollView, Header, Screen, spacing, Text, TintedIcon } from '../design';
import type { RootScreenProps } from '../navigation/types';

export function CodeScreen({ navigation, route }: RootScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { email } = route.params;

  return (
    <Screen testID="code-screen">
      <Header title={t('auth.signIn')} onBack={navigation.goBack} />
      <FormScrollView>
        <View style={styles.introduction}>
          <TintedIcon icon={MailOpen} color="accent" size={56} />
          <Text role="heading" variant="title">
            {t('auth.checkEmail')}
          </Text>
          <Text color="textSecondary">{t('auth.enterCode', { email })}</Text>
        </View>
        <CodeForm email={email} />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
});
