import { useEffect, useState } from 'react';

import { useLatest } from '../../device';
import { draftChanged, selectDraft, useAppDispatch, useAppSelector } from '../../state';

/** Every stored change rewrites the account snapshot, so keystrokes are batched. */
const SAVE_DELAY_MS = 300;

/** The composer's text, stored under `key`. Without a key the text lasts only while mounted. */
export function useDraft(key: string | null, initialText: string | undefined) {
  const dispatch = useAppDispatch();
  const storedText = useAppSelector(state => (key === null ? '' : selectDraft(state, key)));
  const [text, setText] = useState(initialText ?? storedText);

  function saveText(value: string) {
    if (key !== null && value !== storedText) dispatch(draftChanged({ key, text: value }));
  }

  const saveRef = useLatest(() => saveText(text));
  useEffect(() => {
    const timer = setTimeout(() => saveRef.current(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveRef, text]);
  useEffect(() => () => saveRef.current(), [saveRef]);

  // Saves at once, because sending the first message changes `key`.
  function clear() {
    setText('');
    saveText('');
  }

  return { text, setText, clear };
}
