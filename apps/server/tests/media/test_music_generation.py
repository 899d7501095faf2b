import numpy as np
import pytest

from dev.stand_in import music
from octavo.media import builders
from octavo.media.songwriting import parse_song_answer
from tests.support.accounts import get_used_quota
from tests.support.jobs import download_file, generate_media, get_outcome, submit_job
from tests.support.media_files import measure_duration


@pytest.fixture(autouse=True)
def two_second_crescendo(monkeypatch):
    sample_count = 2 * music.MELODY_RATE_HZ
    samples = np.sin(np.arange(sample_count) / 10) * np.linspace(0, 0.8, sample_count)
    monkeypatch.setattr(music, "compose_melody", lambda _description: samples)


def get_music_request(stand_in):
    return stand_in.list_requests("/audio/speech")[0]["body"]


def test_chat_model_writes_the_title_and_missing_lyrics(account, tasks, stand_in):
    song = generate_media(account, tasks, "music", genre="hip_hop")

    assert song["title"] in music.TITLES
    assert song["lyrics"].startswith("[Verse]\n")
    assert get_music_request(stand_in)["input"] == song["lyrics"]
    assert get_music_request(stand_in)["instructions"].startswith("hip-hop, ")


def test_own_lyrics_are_sung_with_each_tag_on_its_own_line(account, tasks, stand_in):
    generate_media(account, tasks, "music", lyrics="[Chorus] 海辺の夏\nla la")

    assert get_music_request(stand_in)["input"] == "[Chorus]\n海辺の夏\nla la"


def test_instrumental_has_no_lyrics(account, tasks, stand_in):
    song = generate_media(account, tasks, "music", lyrics="la la", isInstrumental=True)

    assert song["lyrics"] is None
    assert get_music_request(stand_in)["input"] == "[Instrumental]"


def test_waveform_follows_the_audio(account, tasks):
    waveform = generate_media(account, tasks, "music")["waveform"]

    assert len(waveform) == 64
    assert waveform[0] < waveform[30] < waveform[60]


def test_song_is_cut_at_the_maximum_duration(account, tasks, monkeypatch):
    monkeypatch.setattr(builders, "MAX_SONG_DURATION_SEC", 1)

    song = generate_media(account, tasks, "music")

    assert song["durationSec"] == 1
    assert measure_duration(download_file(account, song["remoteUrl"])) == pytest.approx(1, abs=0.1)


def test_flagged_generated_lyrics_are_never_sung(account, tasks, stand_in, monkeypatch):
    monkeypatch.setattr(music, "write_lyrics", lambda _description: "[Verse]\ngore")
    job = submit_job(account, "music")
    tasks.run_queued()

    assert get_outcome(account, job) == ("failed", "content_refused")
    assert stand_in.list_requests("/audio/speech") == []


def test_response_that_is_not_audio_is_refunded(account, tasks, stand_in):
    stand_in.configure_faults(failure_mode="garbage", path="/audio/speech")
    job = submit_job(account, "music")
    tasks.run_queued()

    assert get_outcome(account, job) == ("failed", "provider_error")
    assert get_used_quota(account, "song") == 0


@pytest.mark.parametrize(
    ("answer", "expected_parts"),
    [
        ('**Title:** "Slow Tide"\r\n\n**[Verse]**\nla', ("Slow Tide", "[Verse]\nla")),
        ("# Slow Tide", ("Slow Tide", "")),
        ("[Verse]\nla", ("", "[Verse]\nla")),
    ],
)
def test_answer_is_parsed_despite_decoration(answer, expected_parts):
    assert parse_song_answer(answer) == expected_parts
