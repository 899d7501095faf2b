from io import BytesIO
from unittest.mock import Mock

import pytest
import redis

from octavo.audio.encoding import Encoding
from octavo.schemas import BYTES_PER_MB
from octavo.storage import build_user_prefix
from tests.support.accounts import get_used_quota
from tests.support.assertions import assert_error
from tests.support.chat import send_message
from tests.support.documents import process_document
from tests.support.jobs import generate_media, get_outcome, post_job, submit_job
from tests.support.media_files import create_audio, post_dictation, post_photo, post_transcript
from tests.support.pdfs import build_pdf

LOW_BIT_RATE_MP3 = Encoding("mp3", "libmp3lame", "audio/mpeg", {"b": "8k"})


@pytest.fixture
def store_bytes(account, storage, override_settings):
    """Stores a file in the account, whose cap is 1 MB."""
    override_settings(storage_cap_mb=1)

    def store_file(size_bytes):
        key = f"{build_user_prefix(account.id)}photos/1/photo.jpg"
        storage.upload_stream(key, BytesIO(bytes(size_bytes)), "image/jpeg")

    return store_file


def test_generation_past_the_storage_cap_is_refused_without_charge(account, store_bytes):
    store_bytes(BYTES_PER_MB + 1)

    assert_error(post_job(account), 413, "storage_full")
    assert get_used_quota(account, "image") == 0


def test_generated_image_counts_at_once(account, tasks, store_bytes):
    store_bytes(BYTES_PER_MB - 1)
    generate_media(account, tasks)

    assert_error(post_job(account), 413, "storage_full")


def test_playback_audio_counts_at_once(account, tasks, store_bytes):
    # Far smaller than the playback audio that is encoded from it.
    content = create_audio(5, encoding=LOW_BIT_RATE_MP3)
    store_bytes(BYTES_PER_MB - len(content))
    job = post_transcript(account, content).json
    tasks.run_queued()

    assert get_outcome(account, job) == ("succeeded", None)
    assert_error(post_job(account), 413, "storage_full")


def test_audio_of_an_answer_counts_at_once(account, store_bytes):
    store_bytes(BYTES_PER_MB - 1)
    submit_job(account)

    account.client.post(f"/messages/{send_message(account).answer_id}/speech", json={})

    assert_error(post_job(account), 413, "storage_full")


def test_page_image_counts_at_once(account, tasks, store_bytes):
    pdf = build_pdf([["Sample text"] * 8])
    store_bytes(BYTES_PER_MB - len(pdf))
    document = process_document(account, tasks, pdf)

    account.client.get(f"/documents/{document['id']}/pages/1")

    assert_error(post_job(account), 413, "storage_full")


def test_result_stored_after_redis_lost_the_estimate_hides_no_file(
    app, account, tasks, store_bytes
):
    store_bytes(BYTES_PER_MB - 1)
    submit_job(account)
    client = app.extensions["redis"]
    client.delete(*client.keys(f"*{account.id}:storage_bytes"))
    tasks.run_queued()

    assert_error(post_job(account), 413, "storage_full")


def test_deleted_result_frees_its_space_for_the_next_request(account, tasks, store_bytes):
    store_bytes(BYTES_PER_MB - 5000)
    item = generate_media(account, tasks)

    account.client.delete(f"/media/{item['id']}")

    assert post_photo(account).status_code == 201


def test_result_is_stored_while_it_cannot_be_counted(app, account, tasks, monkeypatch):
    job = submit_job(account)
    monkeypatch.setattr(
        app.extensions["redis"], "pipeline", Mock(side_effect=redis.ConnectionError)
    )
    tasks.run_queued()

    assert get_outcome(account, job) == ("succeeded", None)


def test_full_account_can_dictate(account, store_bytes):
    store_bytes(BYTES_PER_MB + 1)

    assert post_dictation(account, create_audio(1)).status_code == 200
