import type { Character, CreateCharacterRequest, Photo } from '../api';
import { isTooLong } from '../i18n';

export const MAX_LENGTHS = { name: 40, persona: 2000, greeting: 300 } as const;

export type TextFieldName = keyof typeof MAX_LENGTHS;
export type AvatarPhoto = Pick<Photo, 'id' | 'remoteUrl'>;
export type ReplyLanguage = NonNullable<CreateCharacterRequest['language']>;

export interface CharacterForm extends Record<TextFieldName, string> {
  voiceId: Character['voiceId'];
  language: ReplyLanguage | null;
  avatar: AvatarPhoto | null;
}

export function createForm(character?: Character): CharacterForm {
  return {
    name: character?.name ?? '',
    persona: character?.persona ?? '',
    greeting: character?.greeting ?? '',
    voiceId: character?.voiceId ?? 'sage',
    language: (character?.language ?? null) as ReplyLanguage | null,
    avatar:
      character?.avatarPhotoId && character.avatarUrl
        ? { id: character.avatarPhotoId, remoteUrl: character.avatarUrl }
        : null,
  };
}

export function toRequestFields(form: CharacterForm): Omit<CreateCharacterRequest, 'id'> {
  return {
    name: form.name.trim(),
    persona: form.persona.trim(),
    greeting: form.greeting.trim(),
    voiceId: form.voiceId,
    language: form.language,
    avatarPhotoId: form.avatar?.id ?? null,
  };
}

export function findFieldError(
  form: CharacterForm,
  field: TextFieldName
): 'required' | 'tooLong' | null {
  if (field === 'name' && form.name.trim() === '') return 'required';
  return isTooLong(form[field], MAX_LENGTHS[field]) ? 'tooLong' : null;
}

export function isFormValid(form: CharacterForm): boolean {
  const fields = Object.keys(MAX_LENGTHS) as TextFieldName[];
  return fields.every(field => findFieldError(form, field) === null);
}
