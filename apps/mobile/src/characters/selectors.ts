import { createSelector } from '@reduxjs/toolkit';

import { selectCharacters } from '../state';

export const selectLibraryCharacters = createSelector([selectCharacters], characters =>
  characters
    .filter(character => character.isBuiltIn && !character.isDefault)
    .sort((first, second) => first.sortIndex - second.sortIndex)
);

export const selectOwnCharacters = createSelector([selectCharacters], characters =>
  characters.filter(character => !character.isBuiltIn)
);
