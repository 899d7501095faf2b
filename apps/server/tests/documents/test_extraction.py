import pytest

from octavo.documents import parser
from tests.support.pdfs import build_pdf


@pytest.fixture
def extract_pages(tmp_path):
    def build_and_extract_pages(pages, **options):
        path = tmp_path / "document.pdf"
        path.write_bytes(build_pdf(pages, **options))
        return parser.extract_page_texts(path)

    return build_and_extract_pages


def draw_rtl(text):
    return text[::-1]


def test_blank_page_keeps_the_numbers_of_later_pages(extract_pages):
    assert extract_pages(["First", "", "Third"]) == ["First", "", "Third"]


@pytest.mark.parametrize("page_count", [1, 7])
def test_shards_join_in_page_order(extract_pages, monkeypatch, page_count):
    monkeypatch.setattr(parser, "SHARD_SIZE_BYTES", 1)
    pages = [f"Page {number}" for number in range(page_count)]

    assert extract_pages(pages) == pages


@pytest.mark.parametrize("rotation", [90, 180, 270])
def test_rotated_page_is_read(extract_pages, rotation):
    assert extract_pages(["Sideways text"], rotation=rotation) == ["Sideways text"]


def test_ligature_becomes_letters(extract_pages):
    assert extract_pages(["An e\ufb03cient \ufb02ow"]) == ["An efficient flow"]


def test_word_hyphenated_at_a_line_end_is_joined(extract_pages):
    assert extract_pages(["One con-\ndition holds"]) == ["One condition holds"]


def test_compound_keeps_its_hyphen_at_a_line_end(extract_pages):
    assert "a read-only copy" in extract_pages(["Use a read-\nonly copy", "It is read-only."])[0]


def test_wrapped_lines_form_one_paragraph(extract_pages):
    pages = extract_pages(["Heading\nA sentence that is long enough to\nwrap onto a second line."])

    assert pages == ["Heading\nA sentence that is long enough to wrap onto a second line."]


def test_chinese_word_is_not_split_by_a_line_break(extract_pages):
    line = "这是一个很长的句子用来测试换行以后词语是否完整的开"

    assert extract_pages([f"{line}\n源软件"]) == [f"{line}源软件"]


def test_nul_is_removed(extract_pages):
    assert "\x00" not in extract_pages([[["a", "\x00", "b\x00c"]]])[0]


def test_range_across_a_byte_boundary_does_not_garble_its_block(extract_pages):
    assert extract_pages(["开源软件政策"], extra_cmap_range="<19ff><1a00><63cf>") == [
        "开源软件政策"
    ]


def test_arabic_words_are_in_reading_order_beside_more_latin_words(extract_pages):
    line = "a b c d " + draw_rtl("ملخص التعلم العميق")

    assert extract_pages([line]) == ["ملخص التعلم العميق a b c d"]


def test_latin_phrase_keeps_its_order_and_brackets_in_an_arabic_line(extract_pages):
    line = draw_rtl("هي نوع من النماذج") + " (neural net) " + draw_rtl("الشبكة العصبونية")

    assert extract_pages([line]) == ["الشبكة العصبونية (neural net) هي نوع من النماذج"]


def test_hebrew_phrase_keeps_its_order_in_an_english_line(extract_pages):
    line = f"The greeting {draw_rtl('שלום עולם')} means hello world"

    assert extract_pages([line]) == ["The greeting שלום עולם means hello world"]


def test_lam_alef_ligature_keeps_its_letter_order(extract_pages):
    assert extract_pages([[["م", "لا", "س"]]]) == ["سلام"]
