import { shallowEqual } from 'react-redux';

import { api, type Character, type CreateCharacterRequest } from '../api';
import { callApi, changesReceived, deleteSyncedRow, type AppThunk } from '../state';
import { createForm, toRequestFields } from './characterForm';

/** Creates the character, or updates it if `revision`, the one that was edited, is given. */
export function saveCharacter(
  { id, ...fields }: CreateCharacterRequest,
  revision?: number
): AppThunk<Promise<void>> {
  const updateCharacter = (editedRevision: number) =>
    callApi(api.endpoints.updateCharacter, {
      id,
      updateCharacterRequest: { ...fields, revision: editedRevision },
    });

  function createCharacter(): AppThunk<Promise<Character>> {
    return async dispatch => {
      const created = await dispatch(callApi(api.endpoints.createCharacter, { id, ...fields }));
      // After a lost response the server answers with the fields of the first request.
      const isCurrent = shallowEqual(toRequestFields(createForm(created)), fields);
      return isCurrent ? created : dispatch(updateCharacter(created.revision));
    };
  }

  return async dispatch => {
    const request = revision === undefined ? createCharacter() : updateCharacter(revision);
    dispatch(changesReceived({ characters: [await dispatch(request)] }));
  };
}

export function deleteCharacter(characterId: string): AppThunk<Promise<void>> {
  return deleteSyncedRow(callApi(api.endpoints.deleteCharacter, characterId));
}
