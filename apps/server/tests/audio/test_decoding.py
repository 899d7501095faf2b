import pytest

from octavo.audio.decoding import SPEECH_FORMAT, SampleFormat, decode_audio
from octavo.audio.encoding import SPEECH_M4A, WAV, Encoding, encode_audio
from octavo.audio.probe import measure_audio_duration
from octavo.errors import ApiError
from tests.support.media_files import MP3, create_audio, create_samples

HEADERLESS_MP3 = Encoding("mp3", "libmp3lame", "", {}, {"write_xing": "0", "id3v2_version": "0"})
ENCODINGS = {
    "wav": WAV,
    "24-bit wav": Encoding("wav", "pcm_s24le", ""),
    "mp3": MP3,
    "m4a": SPEECH_M4A,
    "adts": Encoding("adts", "aac", ""),
    "flac": Encoding("flac", "flac", ""),
    "ogg": Encoding("ogg", "libopus", ""),
    "streamed webm": Encoding("webm", "libopus", "", {}, {"live": "1"}),
    "fragmented mp4": Encoding(
        "mp4", "libopus", "", {}, {"movflags": "frag_every_frame+empty_moov"}
    ),
}


@pytest.fixture
def path(tmp_path):
    return tmp_path / "audio"


def count_decoded_seconds(path):
    return sum(map(len, decode_audio(path, SPEECH_FORMAT, 60))) / SPEECH_FORMAT.rate_hz


@pytest.mark.parametrize("name", ENCODINGS)
def test_measured_and_decoded_durations_agree(path, name):
    path.write_bytes(create_audio(3, encoding=ENCODINGS[name]))

    assert measure_audio_duration(path) == pytest.approx(3, abs=0.15)
    assert count_decoded_seconds(path) == pytest.approx(3, abs=0.15)


@pytest.mark.parametrize("name", ["wav", "mp3"])
def test_truncated_file_is_measured_by_what_remains(path, name):
    content = create_audio(10, encoding=ENCODINGS[name])
    path.write_bytes(content[: len(content) // 2])

    assert measure_audio_duration(path) == pytest.approx(5, abs=0.2)


def test_concatenated_mp3_files_with_different_rates_are_decoded(path):
    second_part = path.with_name("second")
    encode_audio([create_samples(2)], SampleFormat(32_000, "mono"), HEADERLESS_MP3, second_part)
    path.write_bytes(create_audio(2, encoding=HEADERLESS_MP3) + second_part.read_bytes())

    assert count_decoded_seconds(path) == pytest.approx(3, abs=0.25)


def test_corrupt_packets_are_skipped(path):
    content = bytearray(create_audio(10, encoding=MP3))
    content[20_000:20_500] = bytes(500)
    path.write_bytes(content)

    assert count_decoded_seconds(path) == pytest.approx(10, abs=0.3)


def test_playlist_that_names_another_file_is_not_followed(path):
    path.with_name("other.wav").write_bytes(create_audio(1))
    path.write_text("ffconcat version 1.0\nfile other.wav\n")

    with pytest.raises(ApiError, match="unsupported file"):
        measure_audio_duration(path)


def test_concatenated_ogg_files_are_measured_in_full(path):
    path.write_bytes(b"".join(create_audio(2, encoding=ENCODINGS["ogg"]) for _ in range(2)))

    assert measure_audio_duration(path) == pytest.approx(4, abs=0.15)
