import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { ApiError, type Character } from '../api';
import { useErrorMessage } from '../i18n';
import { useAppDispatch } from '../state';
import {
  createForm,
  findFieldError,
  isFormValid,
  MAX_LENGTHS,
  toRequestFields,
  type CharacterForm,
  type TextFieldName,
} from './characterForm';
import { deleteCharacter, saveCharacter } from './requests';

export interface CharacterEditor {
  form: CharacterForm;
  status: 'editing' | 'submitting' | 'finished';
  hasChanges: boolean;
  errorMessage: string | null;
  updateForm(changes: Partial<CharacterForm>): void;
  getFieldError(field: TextFieldName): string | null;
  saveForm(): Promise<void>;
  removeCharacter(): Promise<void>;
}

/** Edits `character`, or a new character if it is undefined. */
export function useCharacterEditor(character?: Character): CharacterEditor {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [id] = useState(() => character?.id ?? createUuid());
  const [revision, setRevision] = useState(character?.revision);
  const [initialForm] = useState(() => createForm(character));
  const [form, setForm] = useState(initialForm);
  const [status, setStatus] = useState<CharacterEditor['status']>('editing');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function awaitRequest(request: Promise<unknown>) {
    setStatus('submitting');
    setErrorMessage(null);
    try {
      await request;
      setStatus('finished');
    } catch (error) {
      setStatus('editing');
      if (error instanceof ApiError && error.code === 'conflict') {
        // The user has now been told, so the next save may replace the other device's version.
        setRevision(Number(error.details.revision));
        setErrorMessage(t('characters.conflict'));
      } else {
        setErrorMessage(getErrorMessage(error));
      }
    }
  }

  return {
    form,
    status,
    errorMessage,
    hasChanges: !shallowEqual(toRequestFields(form), toRequestFields(initialForm)),
    updateForm: changes => setForm(current => ({ ...current, ...changes })),
    getFieldError(field) {
      const error = findFieldError(form, field);
      if (error === 'tooLong') return t('common.tooLong', { max: MAX_LENGTHS[field] });
      return error === 'required' && wasSubmitted ? t('characters.nameRequired') : null;
    },
    async saveForm() {
      setWasSubmitted(true);
      if (!isFormValid(form)) return;
      await awaitRequest(dispatch(saveCharacter({ id, ...toRequestFields(form) }, revision)));
    },
    removeCharacter: () => awaitRequest(dispatch(deleteCharacter(id))),
  };
}
