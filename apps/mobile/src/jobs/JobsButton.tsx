import { useIsFocused } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, IconButton } from '../design';
import { useFormatters } from '../i18n';
import { selectActiveJobs, selectIsConsentRequested, useAppSelector } from '../state';
import { JobsSheet } from './JobsSheet';
import type { OpenMode } from './useOpenJob';

/** The header button that counts the active jobs and opens the Jobs sheet. */
export function JobsButton({ openMode }: { openMode?: OpenMode }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const activeJobCount = useAppSelector(state => selectActiveJobs(state).length);
  const isConsentRequested = useAppSelector(selectIsConsentRequested);
  const isFocused = useIsFocused();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // Retry can open the Paywall or the consent sheet, which this sheet would cover.
  if (isSheetVisible && (!isFocused || isConsentRequested)) setIsSheetVisible(false);

  return (
    <View>
      <IconButton
        testID="jobs-button"
        icon={ListChecks}
        fill="surfaceRaised"
        isDirectional
        label={
          activeJobCount > 0
            ? t('jobs.buttonWithCount', { total: activeJobCount })
            : t('jobs.title')
        }
        onPress={() => setIsSheetVisible(true)}
      />
      {activeJobCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge label={formatNumber(activeJobCount)} isOnIcon />
        </View>
      )}
      <JobsSheet
        openMode={openMode}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -2, end: -2, pointerEvents: 'none' },
});
