"""The base class and the text validation that request and response schemas share."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from annotated_types import GroupedMetadata, MaxLen, MinLen
from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

from octavo.errors import ErrorCode

BYTES_PER_MB = 1_048_576

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
_UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    """A JSON object with camelCase keys. A `Schema` suffix is dropped from its OpenAPI name."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ErrorResponse(ApiModel):
    """The body of every error response. `message` is for developers and is never shown."""

    code: ErrorCode
    message: str
    details: dict[str, object]


def remove_unstorable_characters(text: str) -> str:
    """Make text from a provider or a file storable. Text from users is refused instead."""
    return _UNSTORABLE_CHARACTER_PATTERN.sub("", text)


def _validate_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if _UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise ValueError("text must not contain a NUL character or a lone surrogate")
    return value.strip()


@dataclass(frozen=True, kw_only=True)
class TextLimits(GroupedMetadata):
    """Trims a string, refuses unstorable characters and limits the length in code points.

    Example: `name: Annotated[str, TextLimits(max_length=40)]`.
    """

    max_length: int
    min_length: int = 1

    def __iter__(self) -> Iterator[object]:
        yield MinLen(self.min_length)
        yield MaxLen(self.max_length)
        yield BeforeValidator(_validate_text)
