from hypothesis import given
from hypothesis import strategies as st

from octavo.retrieval.chunking import TimedText, chunk_pages, chunk_segments


@given(st.text(min_size=1, max_size=40), st.integers(1, 400))
def test_chunks_of_a_page_concatenate_to_its_text(fragment, repeat_count):
    text = fragment * repeat_count

    assert "".join(chunk.text for chunk in chunk_pages([text])) == text.strip()


def test_long_page_is_split_between_sentences():
    chunks = chunk_pages(["The tide rises twice a day. " * 200])

    assert len(chunks) == 3
    assert all(chunk.text.strip().endswith(".") for chunk in chunks)


def test_segments_are_grouped_by_the_minute():
    segments = [TimedText(second + 0.5, "Words.") for second in range(0, 150, 10)]

    assert [chunk.location for chunk in chunk_segments(segments)] == [0, 60, 120]
