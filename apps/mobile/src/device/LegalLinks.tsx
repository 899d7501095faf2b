import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, Text, Touchable } from '../design';
import { useServices } from '../native';

type LegalPage = 'privacy' | 'terms';

const LINKS = [
  { page: 'terms', labelKey: 'privacy.terms' },
  { page: 'privacy', labelKey: 'privacy.policy' },
] as const;

/** Returns a function that opens one of the pages that the server renders for the operator. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { config, links } = useServices();
  return page => void links.openUrl(`${config.apiUrl}/${page}`);
}

/** The links below a screen's small print. */
export function LegalLinks({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={[styles.row, style]}>
      {LINKS.map(({ page, labelKey }) => (
        <Touchable
          key={page}
          testID={`${page}-link`}
          role="link"
          style={styles.link}
          onPress={() => openLegalPage(page)}
        >
          <Text variant="caption" color="textSecondary" isCentered style={styles.label}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  link: { maxWidth: '100%', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
