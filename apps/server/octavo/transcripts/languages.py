import re

from octavo.localization import LANGUAGE_NAMES

# Speech models name a language without its region or script, and two of them differently.
_CODE_BY_NAME = {
    name.split()[-1].lower(): tag.partition("-")[0] for tag, name in LANGUAGE_NAMES.items()
} | {"norwegian": "no", "tagalog": "tl"}
_TAG_PATTERN = re.compile(r"([a-z]{2,3})(?:[-_]\w+)*")


def normalize_language(label: str | None) -> str | None:
    """Return the ISO 639 code for a provider's language tag or English language name."""
    label = (label or "").strip().lower()
    tag_match = _TAG_PATTERN.fullmatch(label)
    return tag_match[1] if tag_match else _CODE_BY_NAME.get(label)
