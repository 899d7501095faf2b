import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EmailForm, ProviderButtons } from '../auth';
import { Button, Glow, Logo, Screen, spacing, Text } from '../design';
import { LegalLinks } from '../device/LegalLinks';
import { APP_NAME, getActiveLanguage } from '../i18n';
import type { RootScreenProps } from '../navigation/types';

/** Keeps the button below the email field above the keyboard too. */
const KEYBOARD_OFFSET = 110;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();

  return (
    <Screen testID="welcome-screen" backdrop={<Glow color="accent" y={0.28} />}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Button
          testID="welcome-language"
          variant="outline"
          size="small"
          icon={Globe}
          label={getActiveLanguage().nativeName}
          accessibilityHint={t('settings.language')}
          style={styles.language}
          onPress={() => navigation.navigate('Language')}
        />
        <View style={styles.hero}>
          <Logo size={128} />
          <Text role="heading" variant="title" style={styles.name}>
            {APP_NAME}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('auth.tagline')}
          </Text>
        </View>
        <EmailForm onCodeSent={email => navigation.navigate('Code', { email })} />
        <ProviderButtons />
        <View style={styles.terms}>
          <Text variant="caption" color="textMuted" isCentered>
            {t('auth.acceptance')}
          </Text>
          <LegalLinks style={styles.links} />
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  language: { alignSelf: 'flex-end' },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xl,
  },
  name: { marginTop: spacing.md, fontSize: 36, lineHeight: 44 },
  terms: { paddingTop: spacing.xs },
  links: { marginTop: -spacing.sm, marginBottom: -spacing.sm },
});
