import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, spacing, Text, useTheme } from '../design';
import { SignInButton } from '../design/SignInButton';
import { useErrorMessage } from '../i18n';
import { type IdentityProvider, useServices } from '../native';
import { useAppDispatch, useAsyncAction } from '../state';
import { signInWithProvider } from './signIn';

export function ProviderButtons() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { providers } = useServices().identity;
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const { run, isPending, error } = useAsyncAction();
  const [chosenProvider, setChosenProvider] = useState<IdentityProvider | null>(null);
  if (providers.length === 0) return null;

  function handlePress(provider: IdentityProvider): void {
    setChosenProvider(provider);
    run(() => dispatch(signInWithProvider(provider)));
  }

  const rule = <View style={[styles.rule, { backgroundColor: colors.border }]} />;
  return (
    <>
      <View style={styles.divider}>
        {rule}
        <Text variant="caption" color="textMuted">
          {t('auth.or')}
        </Text>
        {rule}
      </View>
      {providers.map(provider => (
        <SignInButton
          key={provider}
          testID={`sign-in-${provider}`}
          provider={provider}
          label={t(`auth.continueWith.${provider}`)}
          isLoading={isPending && provider === chosenProvider}
          isDisabled={isPending}
          onPress={() => handlePress(provider)}
        />
      ))}
      {error !== null && <Notice tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1, height: 1 },
});
