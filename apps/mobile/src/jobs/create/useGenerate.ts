import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { hasErrorCode } from '../../api';
import { useErrorMessage } from '../../i18n';
import {
  selectGenerationDrafts,
  submitJob,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
  type GenerationTool,
} from '../../state';
import { buildJobRequest, isDraftValid } from './draftRules';

export interface Generation {
  isSubmitting: boolean;
  /** Generate was pressed, and the draft has not changed since. */
  isAttempted: boolean;
  errorMessage: string | null;
  generate(): void;
}

/** Submits the draft of `tool` as a job and opens its progress screen. */
export function useGenerate(tool: GenerationTool): Generation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const drafts = useAppSelector(selectGenerationDrafts);
  const draft = drafts[tool];
  const { run, isPending, error, clearError } = useAsyncAction();
  const [attemptedDraft, setAttemptedDraft] = useState<typeof draft | null>(null);

  // An unchanged draft keeps its job ID until the user returns to the screen, so that a double
  // tap or a second attempt after a lost response creates one job.
  const submission = useRef<{ draft: typeof draft; jobId: string } | null>(null);
  useFocusEffect(
    useCallback(() => {
      submission.current = null;
    }, [])
  );

  function generate() {
    setAttemptedDraft(draft);
    if (!isDraftValid(tool, drafts)) return clearError();
    if (submission.current?.draft !== draft) submission.current = { draft, jobId: createUuid() };
    const request = buildJobRequest(submission.current.jobId, tool, drafts);
    Keyboard.dismiss();
    run(async () => {
      const job = await dispatch(submitJob(request));
      if (navigation.isFocused()) navigation.navigate('JobProgress', { jobId: job.id });
    });
  }

  const isAttempted = attemptedDraft === draft;
  const failureMessage = hasErrorCode(error, 'not_found')
    ? t('create.sourceMissing')
    : getErrorMessage(error);
  const errorMessage = isAttempted && error !== null ? failureMessage : null;
  return { isSubmitting: isPending, isAttempted, errorMessage, generate };
}
