"""Finds the pages and times that a question names, in the languages of the app."""

import regex

from octavo.tokenization import fold_text

MAX_REFERENCE_COUNT = 6


def _build_alternatives(words: str) -> str:
    return "(?:" + "|".join(fold_text(word) for word in words.split()) + ")"


_PAGE_WORD = _build_alternatives(
    "pages? pp? pg slides? páginas? pág pagine seiten? sid[ae]n? sivu(?:lla|n)? stron[aiyę]e? "
    "stran[aěeuy] strán[kc][aeuy] stranic[aie] str sayfa halaman surat ukurasa trang pahina "
    "страниц[аеуы] стр сторін[кц][аіу] стор σελίδα σελ (?:بال|ال|ب)?صفح[ةه] [בה]?עמוד "
    "पृष्ठ पेज पान পৃষ্ঠা পাতা பக்கம் పేజీ หน้า(?:ที่)?"
)
_PAGE_SUFFIX = _build_alternatives(
    "[页頁] ページ 페이지 쪽 oldal sayfa seite страниц сторін σελίδα (?:st|nd|rd|th)\\spage"
)
_NUMBER_JOINER = _build_alternatives(", & and y et und e i и")
_RANGE_JOINER = _build_alternatives("- – ~ 到 至 to a à bis")
_NUMBER_RANGE = rf"(?P<range>\d{{1,4}}(?:\s*{_RANGE_JOINER}\s*\d{{1,4}})?)(?!\d)"
_PAGE_REFERENCE = regex.compile(
    rf"(?<![\p{{Latin}}\p{{Cyrillic}}]){_PAGE_WORD}\.?\s*(?:number|no\.?|#)?\s*"
    rf"{_NUMBER_RANGE}(?:\s*{_NUMBER_JOINER}\s*{_NUMBER_RANGE})*"
    rf"|(?<!\d){_NUMBER_RANGE}\.?\s*{_PAGE_SUFFIX}"
)
_CLOCK_TIME = regex.compile(r"(?<![\d:])(?:(\d{1,2}):)?(\d{1,3}):([0-5]\d)(?![\d:])")
_MINUTE_WORD = _build_alternatives(
    "min(?:ut\\w*)?\\b минут\\w* хвилин\\w* dakika menit دقيقة 分 분"
)
_MINUTE = regex.compile(rf"\b{_MINUTE_WORD}\s*(\d{{1,3}})\b|(?<!\d)(\d{{1,3}})\.?\s*{_MINUTE_WORD}")


def _normalize_question(question: str) -> str:
    # The patterns would backtrack over a long run of whitespace.
    return " ".join(fold_text(question).split())


def find_page_references(question: str) -> list[int]:
    pages: list[int] = []
    for reference in _PAGE_REFERENCE.finditer(_normalize_question(question)):
        for number_range in reference.captures("range"):
            numbers = [int(number) for number in regex.findall(r"\d+", number_range)]
            pages += range(numbers[0], max(numbers) + 1)[:MAX_REFERENCE_COUNT]
    return pages[:MAX_REFERENCE_COUNT]


def find_time_references(question: str) -> list[int]:
    """Return the times that `question` names, in seconds."""
    folded_question = _normalize_question(question)
    seconds = [
        int(hours or 0) * 3600 + int(minutes) * 60 + int(seconds)
        for hours, minutes, seconds in _CLOCK_TIME.findall(folded_question)
    ]
    seconds += [int(after or before) * 60 for after, before in _MINUTE.findall(folded_question)]
    return seconds[:MAX_REFERENCE_COUNT]
