import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomBar, Button, IconButton, PromptDialog, spacing, useAnnouncement } from '../design';
import { extractDigits } from '../i18n';

interface PageStepperProps {
  page: number;
  pageCount: number;
  onChange: (page: number) => void;
}

function parsePage(text: string): number {
  return Number(extractDigits(text));
}

/** Steps through the pages; a press on the position asks for a page number. */
export function PageStepper({ page, pageCount, onChange }: PageStepperProps) {
  const { t } = useTranslation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const position = t('documents.position', { page, total: pageCount });
  useAnnouncement(position);

  function handlePageSubmit(text: string) {
    setIsPromptVisible(false);
    onChange(parsePage(text));
  }

  return (
    <>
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
        <Button
          testID="page-position"
          variant="tonal"
          size="small"
          label={position}
          onPress={() => setIsPromptVisible(true)}
        />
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
      <PromptDialog
        isVisible={isPromptVisible}
        title={position}
        label={t('documents.views.page')}
        confirmLabel={t('chat.openPage')}
        inputMode="numeric"
        validate={text => parsePage(text) >= 1 && parsePage(text) <= pageCount}
        onSubmit={handlePageSubmit}
        onClose={() => setIsPromptVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
