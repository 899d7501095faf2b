"""The built-in characters: `catalog.json`, with the text in `locales/` that users see."""

import hashlib
import json
from datetime import UTC, datetime
from functools import cache
from pathlib import Path
from uuid import UUID, uuid5

from octavo.characters.schemas import CharacterSchema
from octavo.localization import load_translations
from octavo.schemas import ApiModel

CATALOG_PATH = Path(__file__).parent / "catalog.json"
LOCALES_DIRECTORY = Path(__file__).parent / "locales"
# Conversations store the IDs derived from this namespace and each key: change neither.
ID_NAMESPACE = UUID("7c0b6f0e-5d0a-4a55-9a3e-0c8a70c7a808")
DEFAULT_CHARACTER_ID = uuid5(ID_NAMESPACE, "assistant")


class _CharacterText(ApiModel):
    description: str
    greeting: str
    suggestions: list[str]


class CatalogText(ApiModel):
    characters: dict[str, _CharacterText]
    voice_preview: str


@cache
def load_catalog_text(locale: str) -> CatalogText:
    return load_translations(CatalogText, LOCALES_DIRECTORY, locale)


@cache
def _load_catalog(locale: str) -> dict[UUID, CharacterSchema]:
    translations = load_catalog_text(locale).characters
    characters = {}
    for sort_index, entry in enumerate(json.loads(CATALOG_PATH.read_text(encoding="utf-8"))):
        character_id = uuid5(ID_NAMESPACE, entry["key"])
        characters[character_id] = CharacterSchema(
            **entry,
            **translations[entry["key"]].model_dump(),
            id=character_id,
            revision=0,
            owner_id=None,
            avatar_url=None,
            avatar_photo_id=None,
            language=None,
            is_built_in=True,
            is_default=character_id == DEFAULT_CHARACTER_ID,
            sort_index=sort_index,
            updated_at=datetime.fromtimestamp(0, UTC),
        )
    return characters


def list_built_in_characters(locale: str) -> list[CharacterSchema]:
    return list(_load_catalog(locale).values())


def find_built_in_character(character_id: UUID, locale: str) -> CharacterSchema | None:
    return _load_catalog(locale).get(character_id)


@cache
def get_catalog_fingerprint(locale: str) -> str:
    """Return a value that changes whenever the catalog in `locale` does."""
    text = "".join(character.model_dump_json() for character in list_built_in_characters(locale))
    return hashlib.sha256(text.encode()).hexdigest()[:12]
