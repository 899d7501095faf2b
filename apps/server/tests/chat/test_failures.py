from datetime import timedelta

import pytest
from sqlalchemy import func, select, text, update

from octavo.chat import supervisor
from octavo.chat.models import Message
from octavo.database import get_utc_now
from tests.support.accounts import get_used_quota
from tests.support.assertions import wait_until
from tests.support.chat import (
    AnswerStream,
    get_expected_answer,
    list_messages,
    post_message,
    send_message,
    start_slow_answer,
)
from tests.support.jobs import run_periodic_task
from tests.support.media_files import post_photo

EXPIRY_TASK = "octavo.chat.tasks.fail_expired_answers"


def get_outcome(message):
    return message["status"], message["error"]


@pytest.fixture
def abandoned_answer_id(account, session):
    """An answer as a killed process leaves it: streaming, with a checkpoint and an old lease."""
    answer_id = send_message(account).answer_id
    expired_at = get_utc_now() - timedelta(seconds=1)
    session.execute(
        update(Message)
        .filter_by(id=answer_id)
        .values(status="streaming", content="Checkpoint", lease_expires_at=expired_at)
    )
    return answer_id


@pytest.mark.parametrize("failure_mode", ["error", "disconnect"])
def test_provider_failure_keeps_partial_text_and_is_free(account, stand_in, failure_mode):
    stand_in.configure_faults(failure_mode=failure_mode)

    stream = send_message(account)

    answer = list_messages(account, stream.conversation_id)[-1]
    assert get_outcome(answer) == ("failed", "provider_error")
    assert answer["content"] == stream.text != ""
    assert get_expected_answer().startswith(stream.text)
    assert get_used_quota(account, "message") == 0


@pytest.mark.parametrize(
    ("failure_mode", "expected_error"),
    [("refusal", "content_refused"), ("garbage", "provider_error"), ("timeout", "timeout")],
)
def test_answer_without_text_fails_with_code_and_is_free(
    account, stand_in, settings, override_settings, failure_mode, expected_error
):
    override_settings(chat=settings.chat.model_copy(update={"read_timeout_seconds": 1}))
    stand_in.configure_faults(failure_mode=failure_mode)

    assert get_outcome(send_message(account).answer) == ("failed", expected_error)
    assert get_used_quota(account, "message") == 0


def test_provider_error_text_never_reaches_app(account, stand_in):
    stand_in.configure_faults(failure_mode="error")

    assert "Injected" not in post_message(account).text


def test_rate_limited_provider_is_retried(account, stand_in):
    stand_in.configure_faults(failure_mode="rate_limit", failure_count=1)

    assert send_message(account).text == get_expected_answer()


def test_unreadable_photo_fails_answer(account, storage):
    photo_id = post_photo(account).json["id"]
    storage.delete_prefix("users/")

    answer = send_message(account, photoIds=[photo_id]).answer

    assert get_outcome(answer) == ("failed", "service_unavailable")


def test_overlong_answer_times_out(account, stand_in, monkeypatch):
    stream = start_slow_answer(account, stand_in)

    monkeypatch.setattr(supervisor, "MAX_ANSWER_SECONDS", 0)

    assert get_outcome(stream.read_to_end().answer) == ("failed", "timeout")


def test_expired_lease_fails_answer_and_refunds_once(app, account, abandoned_answer_id):
    conversation_id = send_message(account).conversation_id

    run_periodic_task(app, EXPIRY_TASK)
    run_periodic_task(app, EXPIRY_TASK)

    answer = account.client.post(f"/messages/{abandoned_answer_id}/stop").json
    assert (answer["status"], answer["content"]) == ("failed", "Checkpoint")
    assert get_used_quota(account, "message") == 1
    assert list_messages(account, conversation_id)[-1]["status"] == "done"


def test_resume_fails_expired_answer_without_scheduler(account, abandoned_answer_id):
    stream = AnswerStream(account.client.get(f"/messages/{abandoned_answer_id}/stream"))

    assert (stream.read_to_end().answer["status"], stream.text) == ("failed", "Checkpoint")


def test_stop_ends_answer_of_dead_process(account, abandoned_answer_id):
    answer = account.client.post(f"/messages/{abandoned_answer_id}/stop").json

    assert (answer["status"], answer["content"]) == ("stopped", "Checkpoint")


def test_stalled_answer_is_checkpointed_and_keeps_its_lease(app, account, stand_in, session):
    stream = start_slow_answer(account, stand_in)
    stream.read_in_background()
    session.execute(update(Message).values(lease_expires_at=get_utc_now()))
    wait_until(lambda: session.scalar(select(func.max(Message.lease_expires_at) > func.now())))

    run_periodic_task(app, EXPIRY_TASK)

    answer = list_messages(account, stream.conversation_id)[-1]
    account.client.post(f"/messages/{stream.answer_id}/stop")
    assert (answer["status"], answer["content"]) == ("streaming", stream.text)


def test_answer_completes_after_database_connections_are_lost(account, session):
    stream = AnswerStream(post_message(account))

    session.execute(
        text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND pid <> pg_backend_pid()
        """)
    )

    assert stream.read_to_end().answer["status"] == "done"
