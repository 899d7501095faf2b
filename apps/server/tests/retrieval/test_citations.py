import pytest

from octavo.retrieval.citations import filter_citations
from octavo.retrieval.references import find_page_references
from octavo.retrieval.sources import SourceKind


@pytest.mark.parametrize(
    ("answer", "expected_text", "expected_pages"),
    [
        ("True [p. 3].", "True [p. 3].", [3]),
        ("False [p. 4].", "False.", []),
        ("Both [pp. 3, 4, 7].", "Both [p. 3] [p. 7].", [3, 7]),
        ("Spelled [Page 7]", "Spelled [p. 7]", [7]),
        ("A reference [3] and `[p. 4]`", "A reference [3] and `[p. 4]`", []),
    ],
)
def test_only_allowed_pages_are_cited(answer, expected_text, expected_pages):
    assert filter_citations(SourceKind.DOCUMENT, answer, {3, 7}) == (expected_text, expected_pages)


def test_only_allowed_times_are_cited():
    result = filter_citations(SourceKind.TRANSCRIPT, "A [12:04] B [5:00] C [60:00]", {724, 3600})

    assert result == ("A [12:04] B C [1:00:00]", [724, 3600])


@pytest.mark.parametrize(
    ("question", "expected_pages"),
    [
        ("What is on page 12?", [12]),
        ("compare pp. 3-5 and 9", [3, 4, 5, 9]),
        ("¿Qué hay en la página 7?", [7]),
        ("Что на странице 4?", [4]),
        ("ماذا في الصفحة ١٢", [12]),
        ("第12页讲了什么", [12]),
        ("12ページの内容", [12]),
        ("Explain step 3 of the app 2 setup", []),
        ("pages 1-3000", [1, 2, 3, 4, 5, 6]),
    ],
)
def test_page_references_are_found(question, expected_pages):
    assert find_page_references(question) == expected_pages
