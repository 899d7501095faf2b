export { AvatarField } from './AvatarField';
export { CharacterFields } from './CharacterFields';
export { CharacterGrid, CharacterGridSkeleton } from './CharacterGrid';
export { CharacterLibrary } from './CharacterLibrary';
export { CharacterProfile } from './CharacterProfile';
export { DeleteCharacterButton } from './DeleteCharacterButton';
export { selectOwnCharacters } from './selectors';
export { useAvatarPicker } from './useAvatarPicker';
export { useCharacterEditor } from './useCharacterEditor';
