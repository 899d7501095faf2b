import pytest

from dev.stand_in import transcription as fake_transcription
from octavo.quota.models import QuotaType
from octavo.transcripts.languages import normalize_language
from tests.support.accounts import get_used_quota
from tests.support.assertions import assert_error
from tests.support.jobs import (
    advance_clock,
    download_file,
    get_outcome,
    list_stored_keys,
    post_cancel,
    post_retry,
    run_periodic_task,
)
from tests.support.media_files import (
    create_audio,
    create_screen_recording,
    measure_duration,
    post_transcript,
)

TONE_SPANS = [(0.5, 3.2), (4, 6.4), (7.2, 8)]


@pytest.fixture(autouse=True)
def configure_provider(settings, override_settings, monkeypatch):
    monkeypatch.setattr(fake_transcription, "LATENCY_PER_AUDIO_SECOND", 0.02)

    def update_settings(**values):
        override_settings(transcription=settings.transcription.model_copy(update=values))

    return update_settings


def transcribe(account, tasks, content, **fields):
    job = post_transcript(account, content, **fields).json
    tasks.run_queued()
    assert get_outcome(account, job) == ("succeeded", None)
    return account.client.get(f"/transcripts/{job['id']}").json


def list_segments(account, transcript):
    return account.client.get(f"/transcripts/{transcript['id']}/segments").json["items"]


def list_spans(account, transcript):
    return [(item["startSec"], item["endSec"]) for item in list_segments(account, transcript)]


def test_transcript_has_playback_audio_and_the_upload_is_deleted(account, tasks, storage):
    transcript = transcribe(account, tasks, create_audio(3))

    assert (transcript["title"], transcript["language"]) == ("Lecture 7", "en")
    playback_audio = download_file(account, transcript["remoteUrl"])
    assert measure_duration(playback_audio) == pytest.approx(3, abs=0.1)
    assert len(list_stored_keys(storage)) == 1


def test_chunks_are_joined_in_order_when_the_short_last_one_finishes_first(
    account, tasks, stand_in, configure_provider
):
    configure_provider(max_chunk_seconds=4)

    transcript = transcribe(account, tasks, create_audio(8, TONE_SPANS))

    assert len(stand_in.list_requests("/transcriptions")) == 3
    assert list_spans(account, transcript) == [pytest.approx(span, abs=0.03) for span in TONE_SPANS]


def test_model_without_timestamps_gives_one_segment_per_short_chunk(
    account, tasks, stand_in, configure_provider
):
    configure_provider(has_timestamps=False)

    transcript = transcribe(account, tasks, create_audio(20, [(0, 12), (13, 20)]))

    (first_start, first_end), second_span = list_spans(account, transcript)
    assert (first_start, second_span) == (0, (first_end, 20))
    assert 12 < first_end < 13
    assert stand_in.list_requests("/transcriptions")[0]["body"]["response_format"] == "json"


def test_only_the_failed_chunk_is_sent_again(account, tasks, stand_in, configure_provider):
    configure_provider(max_chunk_seconds=4)
    stand_in.configure_faults(failure_mode="error", failure_count=1)

    transcribe(account, tasks, create_audio(8, TONE_SPANS))

    assert len(stand_in.list_requests("/transcriptions")) == 4


def test_first_minutes_are_transcribed_within_the_remaining_quota(create_account, tasks):
    account = create_account(usage={QuotaType.TRANSCRIPTION_MINUTE: 9})

    transcript = transcribe(account, tasks, create_audio(70, [(1, 2), (65, 66)]), maxMinutes=1)

    assert (transcript["durationSec"], list_spans(account, transcript)) == (60, [(1, 2)])
    assert get_used_quota(account, "transcriptionMinute") == 10


def test_sound_of_a_screen_recording_is_transcribed(account, tasks):
    transcript = transcribe(account, tasks, create_screen_recording(has_sound=True))

    assert list_spans(account, transcript) == [pytest.approx((0, 2), abs=0.15)]


def test_silence_is_refunded_without_a_provider_request(account, tasks, stand_in, storage):
    job = post_transcript(account, create_audio(3, [])).json
    tasks.run_queued()

    assert get_outcome(account, job) == ("failed", "no_speech")
    assert get_used_quota(account, "transcriptionMinute") == 0
    assert (stand_in.list_requests(), list_stored_keys(storage)) == ([], [])


def test_cancel_refunds_every_charged_minute(account):
    job = post_transcript(account, create_audio(61, [])).json

    post_cancel(account, job)

    assert (job["quotaCost"], get_used_quota(account, "transcriptionMinute")) == (2, 0)


def test_sound_in_which_the_model_finds_no_words_has_no_speech(account, tasks, monkeypatch):
    monkeypatch.setattr(fake_transcription, "LECTURE_SENTENCES", [" \x00"])
    job = post_transcript(account, create_audio(1)).json
    tasks.run_queued()

    assert get_outcome(account, job) == ("failed", "no_speech")


@pytest.fixture
def failed_job(account, tasks, stand_in):
    stand_in.configure_faults(failure_mode="garbage")
    job = post_transcript(account, create_audio(1)).json
    tasks.run_queued()
    stand_in.configure_faults()
    return job


def test_retry_needs_no_second_upload(account, tasks, failed_job):
    job = post_retry(account, failed_job).json
    tasks.run_queued()

    assert get_outcome(account, job) == ("succeeded", None)


@pytest.mark.usefixtures("failed_job")
def test_upload_that_is_never_retried_expires(app, storage):
    with advance_clock(days=8):
        run_periodic_task(app, "octavo.jobs.tasks.delete_expired_jobs")

    assert list_stored_keys(storage) == []


def test_cancel_deletes_the_upload(account, tasks, storage):
    post_cancel(account, post_transcript(account, create_audio(1)).json)
    tasks.run_queued()

    assert list_stored_keys(storage) == []


def search_ids(account, query):
    items = account.client.get("/search", query_string={"query": query}).json["items"]
    return {item["id"] for item in items}


def test_renamed_transcript_is_found_by_its_new_title(account, tasks):
    transcript = transcribe(account, tasks, create_audio(1))

    response = account.client.patch(f"/transcripts/{transcript['id']}", json={"title": "Zoology"})

    assert response.json["title"] == "Zoology"
    assert search_ids(account, "zoology") == {transcript["id"]}


def test_delete_removes_the_audio_and_the_indexed_text(account, tasks, storage):
    transcript = transcribe(account, tasks, create_audio(1))
    query = max(transcript["preview"].split(), key=len)
    assert search_ids(account, query) == {transcript["id"]}

    account.client.delete(f"/transcripts/{transcript['id']}")

    assert_error(account.client.get(f"/transcripts/{transcript['id']}/segments"), 404, "not_found")
    assert (search_ids(account, query), list_stored_keys(storage)) == (set(), [])


@pytest.mark.parametrize(
    ("label", "expected_code"),
    [("english", "en"), ("Portuguese", "pt"), ("zh-CN", "zh"), ("unknown", None), (None, None)],
)
def test_language_label_becomes_a_code(label, expected_code):
    assert normalize_language(label) == expected_code
