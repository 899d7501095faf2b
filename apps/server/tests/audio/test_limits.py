"""Audio is decoded in a subprocess, whose limits and death affect only its own request."""

import signal
import subprocess
import sys
from pathlib import Path

import pytest

from octavo import subprocesses
from octavo.audio import process
from octavo.transcripts import handler
from tests.support.accounts import get_used_quota
from tests.support.assertions import assert_error
from tests.support.jobs import get_job, get_outcome
from tests.support.media_files import (
    create_audio,
    create_silent_flac,
    post_dictation,
    post_transcript,
)

requires_memory_limit = pytest.mark.skipif(
    sys.platform != "linux", reason="the address space is limited only on Linux"
)


@pytest.fixture
def expanding_audio():
    """One frame that resamples to 576 MB."""
    return create_silent_flac(duration_sec=18_000, rate_hz=1)


@pytest.fixture
def end_decoder_with(monkeypatch):
    def replace_decoder(signal_number):
        result = subprocess.CompletedProcess([], -signal_number, b"", b"")
        monkeypatch.setattr(subprocesses, "run_module", lambda *_arguments: result)

    return replace_decoder


@requires_memory_limit
def test_dictation_past_the_memory_limit_is_refused(account, expanding_audio):
    assert_error(post_dictation(account, expanding_audio), 422, "file_damaged")


@requires_memory_limit
def test_transcription_past_the_memory_limit_is_refunded(account, tasks, expanding_audio):
    job = post_transcript(account, expanding_audio, maxMinutes=1).json
    tasks.run_queued()

    assert get_outcome(account, job) == ("failed", "file_damaged")
    assert get_used_quota(account, "transcriptionMinute") == 0


def test_upload_past_the_time_limit_is_refused(account, monkeypatch):
    monkeypatch.setattr(process, "BASE_TIMEOUT_SECONDS", 0)

    assert_error(post_transcript(account, create_audio(1)), 504, "timeout")


def test_file_that_crashes_the_decoder_is_damaged(account, end_decoder_with):
    end_decoder_with(signal.SIGSEGV)

    assert_error(post_transcript(account, create_audio(1)), 422, "file_damaged")


def test_transcription_whose_decoder_is_terminated_can_be_retried(account, tasks, end_decoder_with):
    job = post_transcript(account, create_audio(1)).json
    end_decoder_with(signal.SIGTERM)
    tasks.run_queued()

    assert get_job(account, job)["canRetry"]


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux has /dev/full")
def test_transcription_on_a_full_disk_can_be_retried(account, tasks, monkeypatch):
    monkeypatch.setattr(
        handler, "join_speech", lambda audio, _path: process.join_speech(audio, Path("/dev/full"))
    )
    job = post_transcript(account, create_audio(1)).json
    tasks.run_queued()

    assert get_outcome(account, job) == ("failed", "service_unavailable")
