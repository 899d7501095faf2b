import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { api, type ReportReason } from '../api';
import {
  Button,
  Chip,
  ChipRow,
  Notice,
  Sheet,
  spacing,
  Text,
  TextField,
  useToast,
} from '../design';
import { countCodePoints, useErrorMessage } from '../i18n';
import { callApi, useAppDispatch, useAsyncAction } from '../state';

const REASONS: ReportReason[] = ['offensive', 'sexual', 'dangerous', 'inaccurate', 'other'];
const MAX_COMMENT_LENGTH = 1000;

export interface ReportTarget {
  type: 'message' | 'media';
  id: string;
}

interface ReportSheetProps {
  /** The sheet is open while this is set. */
  target: ReportTarget | null;
  onClose: () => void;
}

/** Its state lasts for one opening of the sheet, which mounts its content only while open. */
function ReportForm({ target, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const [id] = useState(() => createUuid());
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [comment, setComment] = useState('');
  const { run, isPending, error } = useAsyncAction();
  const isTooLong = countCodePoints(comment) > MAX_COMMENT_LENGTH;

  function handleSubmit(): void {
    if (!target || !reason) return;
    const report = { id, targetType: target.type, targetId: target.id, reason, comment };
    run(async () => {
      await dispatch(callApi(api.endpoints.createReport, report));
      onClose();
      showToast({ message: t('reports.sent') });
    });
  }

  return (
    <View style={styles.form}>
      <Text variant="secondary" color="textSecondary">
        {t('reports.description')}
      </Text>
      <ChipRow>
        {REASONS.map(option => (
          <Chip
            key={option}
            testID={`report-${option}`}
            label={t(`reports.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </ChipRow>
      <TextField
        testID="report-comment"
        label={t('reports.comment')}
        multiline
        value={comment}
        maxCodePoints={MAX_COMMENT_LENGTH}
        error={isTooLong ? t('common.tooLong', { max: MAX_COMMENT_LENGTH }) : null}
        onChangeText={setComment}
      />
      {error !== null && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button
        testID="report-send"
        label={t('reports.send')}
        isLoading={isPending}
        isDisabled={!reason || isTooLong}
        onPress={handleSubmit}
      />
    </View>
  );
}

export function ReportSheet({ target, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      testID="report-sheet"
      isVisible={target !== null}
      title={t('common.report')}
      onClose={onClose}
    >
      <ReportForm target={target} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
