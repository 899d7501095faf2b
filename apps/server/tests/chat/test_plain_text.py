import pytest

from octavo.chat.plain_text import extract_paragraphs


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Plain: 2 > 1, #3 | 4! ", ["Plain: 2 > 1, #3 | 4!"]),
        ("A **bold**, _slanted_, ~~struck~~ `word`", ["A bold, slanted, struck word"]),
        ("See [this](https://example.com) [p. 3]", ["See this"]),
        ("Salt &amp; <b>pepper</b> \\#1", ["Salt & pepper #1"]),
        ("Area $x^2$", ["Area x^2"]),
        ("1. First", ["First"]),
        ("Title\n===", ["Title"]),
    ],
)
def test_only_markdown_syntax_is_removed(line, expected):
    assert extract_paragraphs(line) == expected
