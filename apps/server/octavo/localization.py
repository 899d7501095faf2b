"""The supported languages, and the translated text that the server sends."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BaseModel, Field

ModelT = TypeVar("ModelT", bound=BaseModel)

DEFAULT_LOCALE = "en"

LANGUAGE_NAMES = {
    "en": "English",
    "es": "Spanish",
    "pt-BR": "Brazilian Portuguese",
    "fr": "French",
    "de": "German",
    "it": "Italian",
    "nl": "Dutch",
    "pl": "Polish",
    "ru": "Russian",
    "uk": "Ukrainian",
    "tr": "Turkish",
    "ar": "Arabic",
    "he": "Hebrew",
    "fa": "Persian",
    "ur": "Urdu",
    "hi": "Hindi",
    "bn": "Bengali",
    "ta": "Tamil",
    "te": "Telugu",
    "mr": "Marathi",
    "id": "Indonesian",
    "ms": "Malay",
    "vi": "Vietnamese",
    "th": "Thai",
    "fil": "Filipino",
    "zh-Hans": "Simplified Chinese",
    "zh-Hant": "Traditional Chinese",
    "ja": "Japanese",
    "ko": "Korean",
    "sv": "Swedish",
    "da": "Danish",
    "nb": "Norwegian Bokmål",
    "fi": "Finnish",
    "cs": "Czech",
    "sk": "Slovak",
    "ro": "Romanian",
    "hu": "Hungarian",
    "el": "Greek",
    "sw": "Swahili",
    "ca": "Catalan",
}


def _validate_locale(locale: str) -> str:
    if locale not in LANGUAGE_NAMES:
        raise ValueError(f"locale must be one of {', '.join(LANGUAGE_NAMES)}")
    return locale


Locale = Annotated[str, AfterValidator(_validate_locale), Field(examples=[DEFAULT_LOCALE])]


def load_translations(model: type[ModelT], locales_directory: Path, locale: str) -> ModelT:
    """Return the content of `<locale>.json`, or the English file where there is no translation."""
    path = locales_directory / f"{locale}.json"
    if locale not in LANGUAGE_NAMES or not path.exists():
        path = locales_directory / f"{DEFAULT_LOCALE}.json"
    return model.model_validate_json(path.read_bytes())
