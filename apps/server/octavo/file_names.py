import unicodedata
from urllib.parse import unquote

from werkzeug.datastructures import FileStorage

from octavo.schemas import remove_unstorable_characters

MAX_FILE_NAME_LENGTH = 200


def get_display_name(upload: FileStorage) -> str:
    """Return the name of an uploaded file as its owner sees it, or an empty string."""
    # React Native percent-encodes the name, and Apple's file systems decompose its accents.
    name = remove_unstorable_characters(unquote(upload.filename or ""))
    return " ".join(unicodedata.normalize("NFC", name).split())[:MAX_FILE_NAME_LENGTH]
