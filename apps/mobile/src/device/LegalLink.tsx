import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '../design';
import { useServices } from '../native';

export type LegalPage = 'privacy' | 'terms';

/** Returns a function that opens one of the pages that the server renders for the operator. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { config, links } = useServices();
  return page => void links.openUrl(`${config.apiUrl}/${page}`);
}

/** A link inside a line of small print. */
export function LegalLink({ page, style, ...props }: TextProps & { page: LegalPage }) {
  const openLegalPage = useOpenLegalPage();
  return (
    <Text
      testID={`${page}-link`}
      role="link"
      variant="caption"
      color="textSecondary"
      style={[styles.link, style]}
      onPress={() => openLegalPage(page)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
