from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from octavo.localization import Locale
from octavo.schemas import ApiModel, TextLimits
from octavo.voice.voices import VoiceId


class CharacterCategory(StrEnum):
    STUDY = "study"
    WRITING = "writing"
    WORK = "work"
    LIFE = "life"
    FUN = "fun"


class AvatarIcon(StrEnum):
    """The name of a Lucide icon."""

    BOOK_OPEN = "book-open"
    BRAIN = "brain"
    BRIEFCASE = "briefcase"
    CALENDAR_CHECK = "calendar-check"
    CHEF_HAT = "chef-hat"
    CODE = "code"
    COMPASS = "compass"
    DICES = "dices"
    DRAMA = "drama"
    DUMBBELL = "dumbbell"
    FEATHER = "feather"
    GRADUATION_CAP = "graduation-cap"
    LANDMARK = "landmark"
    LANGUAGES = "languages"
    LEAF = "leaf"
    LIGHTBULB = "lightbulb"
    MEGAPHONE = "megaphone"
    MUSIC = "music"
    PIGGY_BANK = "piggy-bank"
    ROCKET = "rocket"
    SCALE = "scale"
    SEARCH = "search"
    SIGMA = "sigma"
    SMILE = "smile"
    SPARKLES = "sparkles"
    WRENCH = "wrench"


class AvatarColor(StrEnum):
    AMBER = "amber"
    GREEN = "green"
    INDIGO = "indigo"
    ORANGE = "orange"
    PINK = "pink"
    PURPLE = "purple"
    ROSE = "rose"
    SKY = "sky"
    TEAL = "teal"


class CharacterSchema(ApiModel):
    id: UUID
    revision: int
    owner_id: UUID | None
    name: str
    description: str
    category: CharacterCategory | None
    avatar_url: str | None
    avatar_photo_id: UUID | None
    avatar_icon: AvatarIcon
    avatar_color: AvatarColor
    persona: str
    greeting: str
    suggestions: list[str]
    voice_id: VoiceId
    language: str | None
    is_built_in: bool
    is_default: bool
    sort_index: int
    updated_at: datetime


class CharacterFields(ApiModel):
    name: Annotated[str, TextLimits(max_length=40)]
    persona: Annotated[str, TextLimits(min_length=0, max_length=2000)] = ""
    greeting: Annotated[str, TextLimits(min_length=0, max_length=300)] = ""
    voice_id: VoiceId = VoiceId.SAGE
    # None answers in the language of the user's message.
    language: Locale | None = None
    avatar_photo_id: UUID | None = None


class CreateCharacterRequest(CharacterFields):
    id: UUID


class UpdateCharacterRequest(CharacterFields):
    # The revision that the editor was opened with.
    revision: int
