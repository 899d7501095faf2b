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


def build_table(column_count: int) -> str:
    return "\n".join(f"|{cell}" * column_count + "|" for cell in ["name", ":-:", "-5"])


def test_each_table_cell_is_a_paragraph():
    assert extract_paragraphs(build_table(2)) == ["name", "name", "-5", "-5"]


def test_oversized_table_is_read_as_running_text_without_loss():
    paragraphs = extract_paragraphs(build_table(4000))

    assert [paragraph.split() for paragraph in paragraphs] == [["name"] * 4000, ["-5"] * 4000]
