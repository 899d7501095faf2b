from uuid import UUID

from octavo.accounts.models import User
from octavo.characters.catalog import DEFAULT_CHARACTER_ID, find_built_in_character
from octavo.characters.models import Character
from octavo.characters.schemas import (
    AvatarColor,
    AvatarIcon,
    CharacterFields,
    CharacterSchema,
    CreateCharacterRequest,
    UpdateCharacterRequest,
)
from octavo.chat.conversations import detach_character
from octavo.database import db, get_utc_now
from octavo.errors import ApiError, ErrorCode
from octavo.media.photos import get_photo_url, release_photos, retain_photos
from octavo.revisions import (
    EntityType,
    Tombstone,
    find_owned_row,
    find_tombstone,
    get_owned_row,
    increment_revision,
    record_tombstone,
)


def serialize_character(character: Character) -> CharacterSchema:
    photo_id = character.avatar_photo_id
    colors = list(AvatarColor)
    return CharacterSchema(
        **{name: getattr(character, name) for name in CharacterFields.model_fields},
        id=character.id,
        revision=character.revision,
        owner_id=character.user_id,
        description="",
        category=None,
        avatar_url=get_photo_url(character.user_id, photo_id) if photo_id else None,
        avatar_icon=AvatarIcon.SMILE,
        avatar_color=colors[character.id.int % len(colors)],
        suggestions=[],
        is_built_in=False,
        is_default=False,
        sort_index=0,
        updated_at=character.updated_at,
    )


def get_character(user: User, character_id: UUID | None) -> CharacterSchema:
    """Return a built-in or custom character; None selects the default assistant."""
    character_id = character_id or DEFAULT_CHARACTER_ID
    return find_built_in_character(character_id, user.locale) or serialize_character(
        get_owned_row(Character, user.id, character_id)
    )


def _replace_avatar(character: Character, photo_id: UUID | None) -> None:
    if photo_id:
        retain_photos(character.user_id, [photo_id])
    if character.avatar_photo_id:
        release_photos(character.user_id, [character.avatar_photo_id])


def _apply_fields(character: Character, fields: CharacterFields, revision: int) -> None:
    _replace_avatar(character, fields.avatar_photo_id)
    for name in CharacterFields.model_fields:
        setattr(character, name, getattr(fields, name))
    character.revision = revision
    character.updated_at = get_utc_now()


def create_character(user: User, request: CreateCharacterRequest) -> Character:
    revision = increment_revision(user.id)
    if find_built_in_character(request.id, user.locale):
        raise ApiError(ErrorCode.CONFLICT, f"id {request.id} belongs to a built-in character")
    if find_tombstone(user.id, EntityType.CHARACTER, request.id):
        raise ApiError(ErrorCode.NOT_FOUND, f"Character {request.id} was deleted")
    character = find_owned_row(Character, user.id, request.id)
    if character is None:
        character = Character(user_id=user.id, id=request.id)
        _apply_fields(character, request, revision)
        db.session.add(character)
    db.session.commit()
    return character


def update_character(user: User, character_id: UUID, request: UpdateCharacterRequest) -> Character:
    revision = increment_revision(user.id)
    character = get_owned_row(Character, user.id, character_id)
    # A repeat of a request whose response was lost changes nothing, and so is no conflict.
    if any(
        getattr(character, name) != getattr(request, name) for name in CharacterFields.model_fields
    ):
        if character.revision != request.revision:
            raise ApiError(ErrorCode.CONFLICT, details={"revision": character.revision})
        _apply_fields(character, request, revision)
    db.session.commit()
    return character


def delete_character(user: User, character_id: UUID) -> Tombstone:
    revision = increment_revision(user.id)
    tombstone = find_tombstone(user.id, EntityType.CHARACTER, character_id)
    if tombstone is None:
        character = get_owned_row(Character, user.id, character_id)
        _replace_avatar(character, None)
        detach_character(user.id, character_id, character.name, revision)
        db.session.delete(character)
        tombstone = record_tombstone(user.id, EntityType.CHARACTER, character_id, revision)
    db.session.commit()
    return tombstone
