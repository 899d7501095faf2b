import { api, type Character } from '../api';
import { Avatar } from '../design';
import { callApi, changesReceived, useAppDispatch } from '../state';
import { avatarIcons } from './avatarIcons';
import { useUrlRefresh } from './useUrlRefresh';

interface CharacterAvatarProps {
  character: Character;
  size?: number;
}

/** A built-in character's icon, or a custom character's photo or initial. */
export function CharacterAvatar({ character, size }: CharacterAvatarProps) {
  const dispatch = useAppDispatch();
  const { id, avatarUrl, avatarPhotoId } = character;
  const urlRefresh = useUrlRefresh(avatarPhotoId ?? id, async () => {
    const freshCharacter = await dispatch(callApi(api.endpoints.getCharacter, id));
    dispatch(changesReceived({ characters: [freshCharacter] }));
  });
  return (
    <Avatar
      key={urlRefresh.refreshCount}
      name={character.name}
      icon={character.isBuiltIn ? avatarIcons[character.avatarIcon] : undefined}
      gradient={character.avatarColor}
      source={avatarUrl && avatarPhotoId ? { uri: avatarUrl, cacheKey: avatarPhotoId } : null}
      size={size}
      onSourceError={urlRefresh.handleLoadError}
    />
  );
}
