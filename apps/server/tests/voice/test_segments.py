import pytest

from octavo.voice.segments import MAX_SEGMENT_LENGTH, split_speech_segments


@pytest.mark.parametrize(
    ("markdown", "expected_segments"),
    [
        ("## A **bold** [link](https://example.com)", ["A bold link"]),
        ("Before\n\n```js\nrun()\n```\n\n---\nAfter", ["Before", "After"]),
        ("Solve $x = 2$.\n\n$$\n\\frac{a}{b}\n$$", ["Solve x = 2."]),
        ("It costs $3 or $8.", ["It costs $3 or $8."]),
        ("- [x] Cells divide [p. 12].", ["Cells divide."]),
        ("Use e.g. rice. Then stir.", ["Use e.g. rice.", "Then stir."]),
        ("**注意：**你好。再见。", ["注意：你好。", "再见。"]),
        ("```\nonly code\n```", []),
    ],
)
def test_only_prose_is_spoken(markdown, expected_segments):
    assert split_speech_segments(markdown) == expected_segments


def test_first_sentence_is_alone_and_later_ones_are_grouped():
    segments = split_speech_segments("This is a sentence. " * 100)

    assert segments[0] == "This is a sentence."
    assert len(segments) < 10


@pytest.mark.parametrize("markdown", ["word " * 1000, "字" * 5000], ids=["spaces", "no spaces"])
def test_long_sentence_is_split_without_loss(markdown):
    segments = split_speech_segments(markdown)

    assert max(map(len, segments)) <= MAX_SEGMENT_LENGTH
    assert "".join("".join(segments).split()) == markdown.replace(" ", "")
