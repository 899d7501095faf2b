import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Sheet, spacing } from '../design';
import { useOpenLegalPage } from '../device/LegalLinks';
import { useErrorMessage } from '../i18n';
import {
  consentAnswered,
  selectIsConsentRequested,
  updateUser,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../state';
import { PrivacyFacts } from './PrivacyFacts';

/** Opens before the first AI request, which waits for the answer. */
export function ConsentSheet() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const openLegalPage = useOpenLegalPage();
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(selectIsConsentRequested);
  const { run, isPending, error, clearError } = useAsyncAction();

  function handleAccept(): void {
    run(async () => {
      await dispatch(updateUser({ hasAiConsent: true }));
      dispatch(consentAnswered({ isAccepted: true }));
    });
  }

  function handleDecline(): void {
    clearError();
    dispatch(consentAnswered({ isAccepted: false }));
  }

  return (
    <Sheet
      testID="consent-sheet"
      isVisible={isVisible}
      title={t('privacy.consent.title')}
      onClose={handleDecline}
    >
      <View style={styles.content}>
        <PrivacyFacts />
        <Button
          role="link"
          variant="text"
          size="small"
          label={t('privacy.policy')}
          onPress={() => openLegalPage('privacy')}
        />
        {error !== null && <Notice tone="danger" message={getErrorMessage(error)} />}
        <Button
          testID="consent-accept"
          label={t('privacy.consent.accept')}
          isLoading={isPending}
          onPress={handleAccept}
        />
        <Button
          testID="consent-decline"
          variant="secondary"
          label={t('common.notNow')}
          onPress={handleDecline}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingTop: spacing.sm } });
