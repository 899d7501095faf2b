import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar, IconButton, Text } from '../design';

interface PageStepperProps {
  page: number;
  pageCount: number;
  onChange: (page: number) => void;
}

export function PageStepper({ page, pageCount, onChange }: PageStepperProps) {
  const { t } = useTranslation();
  return (
    <BottomBar style={styles.bar}>
      <IconButton
        testID="page-previous"
        icon={ChevronLeft}
        isDirectional
        fill="surfaceRaised"
        label={t('documents.previousPage')}
        isDisabled={page <= 1}
        onPress={() => onChange(page - 1)}
      />
      <Text
        testID="page-position"
        aria-live="polite"
        variant="secondary"
        font="semibold"
        isCentered
        isTabular
        style={styles.position}
      >
        {t('documents.position', { page, total: pageCount })}
      </Text>
      <IconButton
        testID="page-next"
        icon={ChevronRight}
        isDirectional
        fill="surfaceRaised"
        label={t('documents.nextPage')}
        isDisabled={page >= pageCount}
        onPress={() => onChange(page + 1)}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
