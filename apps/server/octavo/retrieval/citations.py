"""Citation markers: `[p. 12]` for a page and `[12:04]` for a time."""

from collections.abc import Collection

import regex

from octavo.retrieval.references import find_time_references
from octavo.retrieval.sources import SourceKind

_PAGE_WORD = r"(?:pp?\.?|pages?)\s*"
_PAGE_RANGE = r"\d{1,6}(?:\s*[-–]\s*\d{1,6})?"
_TIME = r"\d{1,3}(?::\d\d){1,2}"
# Models also group locations, as in [pp. 3-5, 9]. Each location becomes a marker of its own.
_MARKER_CONTENTS = {
    SourceKind.DOCUMENT: rf"{_PAGE_WORD}{_PAGE_RANGE}(?:\s*[,;]\s*(?:{_PAGE_WORD})?{_PAGE_RANGE})*",
    SourceKind.TRANSCRIPT: rf"{_TIME}(?:\s*[-–,;]\s*{_TIME})*",
}
# Code is matched first and kept, because `items[10:20]` is no citation.
_MARKERS = {
    kind: regex.compile(
        rf"```.*?```|`[^`\n]*`|(?P<space> ?)[\[【](?P<content>{content})[\]】]",
        regex.IGNORECASE | regex.DOTALL,
    )
    for kind, content in _MARKER_CONTENTS.items()
}


def format_marker(kind: SourceKind, location: int) -> str:
    if kind is SourceKind.DOCUMENT:
        return f"[p. {location}]"
    minutes, seconds = divmod(location, 60)
    hours, minutes = divmod(minutes, 60)
    return f"[{hours}:{minutes:02}:{seconds:02}]" if hours else f"[{minutes}:{seconds:02}]"


def filter_citations(
    kind: SourceKind, text: str, allowed_locations: Collection[int]
) -> tuple[str, list[int]]:
    """Remove the markers of other locations from `text`. Return it and the locations it cites."""
    cited_locations: set[int] = set()

    def rewrite_marker(marker: regex.Match[str]) -> str:
        if marker["content"] is None:
            return marker[0]
        locations = _select_locations(kind, marker["content"], allowed_locations)
        cited_locations.update(locations)
        markers = " ".join(format_marker(kind, location) for location in locations)
        return marker["space"] + markers if markers else ""

    return _MARKERS[kind].sub(rewrite_marker, text), sorted(cited_locations)


def _select_locations(kind: SourceKind, content: str, allowed: Collection[int]) -> list[int]:
    if kind is SourceKind.TRANSCRIPT:
        return [second for second in find_time_references(content) if second in allowed]
    # A range is cited by its ends, so that [pp. 1-300] does not become 300 markers.
    pages = dict.fromkeys(int(number) for number in regex.findall(r"\d+", content))
    return [page for page in pages if page in allowed]
