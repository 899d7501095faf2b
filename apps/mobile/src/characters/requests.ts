import { api, type Character, type CreateCharacterRequest } from '../api';
import { callApi, changesReceived, syncNow, type AppThunk } from '../state';

/** Creates the character, or updates it if `revision`, the one that was edited, is given. */
export function saveCharacter(
  { id, ...fields }: CreateCharacterRequest,
  revision?: number
): AppThunk<Promise<Character>> {
  return async dispatch => {
    const character = await dispatch(
      revision === undefined
        ? callApi(api.endpoints.createCharacter, { id, ...fields })
        : callApi(api.endpoints.updateCharacter, {
            id,
            updateCharacterRequest: { ...fields, revision },
          })
    );
    dispatch(changesReceived({ characters: [character] }));
    return character;
  };
}

export function deleteCharacter(characterId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const tombstone = await dispatch(callApi(api.endpoints.deleteCharacter, characterId));
    dispatch(changesReceived({ tombstones: [tombstone] }));
    // The character's conversations now carry its name as their title.
    await dispatch(syncNow());
  };
}
