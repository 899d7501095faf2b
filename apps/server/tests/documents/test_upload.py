import uuid

import pytest

from octavo.documents import parser
from octavo.quota.models import QuotaType
from octavo.schemas import BYTES_PER_MB
from tests.support.accounts import get_used_quota, request_sync
from tests.support.assertions import assert_error
from tests.support.documents import post_document, process_document
from tests.support.jobs import list_stored_keys
from tests.support.pdfs import build_pdf

PDF = build_pdf(["Tides follow the moon.", "Winds follow pressure."])


@pytest.fixture
def timed_out_document(account, tasks, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(parser, "EXTRACTION_TIMEOUT_SECONDS", 0.001)
        return process_document(account, tasks, PDF)


def test_uploaded_document_is_processing(account):
    job = post_document(account, PDF).json

    [document] = request_sync(account.client)["documents"]
    assert (document["id"], document["status"]) == (job["id"], "processing")


def test_processed_document_is_ready(account, tasks):
    document = process_document(account, tasks, PDF)

    assert document["status"] == "ready"
    assert (document["pageCount"], document["sizeBytes"]) == (2, len(PDF))
    assert account.client.get(f"/jobs/{document['jobId']}").json["resultId"] == document["id"]


def test_percent_encoded_file_name_is_decoded(account):
    assert post_document(account, PDF, "Caf%C3%A9%20notes.pdf").json["title"] == "Café notes.pdf"


def test_repeated_upload_is_charged_once(account):
    document_id = uuid.uuid4()
    post_document(account, PDF, document_id=document_id)

    assert post_document(account, PDF, document_id=document_id).status_code == 202
    assert get_used_quota(account, "document") == 1


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 202), (1, 413)])
def test_size_limit_is_20_mb(account, extra_bytes, expected_status):
    content = PDF.ljust(20 * BYTES_PER_MB + extra_bytes)

    assert post_document(account, content).status_code == expected_status


def test_file_that_is_not_a_pdf_is_refused_without_charge(account):
    assert_error(post_document(account, b"plain text"), 415, "unsupported_file")
    assert get_used_quota(account, "document") == 0


def test_upload_past_the_quota_stores_nothing(create_account, storage):
    account = create_account(usage={QuotaType.DOCUMENT: 1})

    assert_error(post_document(account, PDF), 402, "quota_exceeded")
    assert list_stored_keys(storage) == []


def test_upload_requires_consent(create_account):
    assert_error(post_document(create_account(has_ai_consent=False), PDF), 403, "consent_required")


def test_pdf_with_only_an_owner_password_is_read(account, tasks):
    content = build_pdf(["Open text"], owner_password="owner")

    assert process_document(account, tasks, content)["status"] == "ready"


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        (lambda: build_pdf(["", " "]), "pdf_no_text"),
        (lambda: build_pdf(["A"], user_password="u", owner_password="o"), "pdf_password_protected"),
        (lambda: build_pdf(["A"] * 3001), "pdf_too_many_pages"),
        (lambda: PDF[:100], "file_damaged"),
    ],
)
def test_unreadable_pdf_fails_with_refund(account, tasks, storage, build_content, expected_error):
    document = process_document(account, tasks, build_content())

    assert (document["status"], document["error"]) == ("failed", expected_error)
    assert get_used_quota(account, "document") == 0
    assert list_stored_keys(storage) == []


def test_parser_crash_fails_only_its_job(account, tasks, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(parser, "PARSER_MODULE", "tests.documents.crashing_parser")
        assert process_document(account, tasks, PDF)["error"] == "file_damaged"

    assert process_document(account, tasks, PDF)["status"] == "ready"


def test_parser_timeout_fails_the_document(timed_out_document):
    assert (timed_out_document["status"], timed_out_document["error"]) == ("failed", "timeout")


def test_retry_processes_the_stored_file(account, tasks, timed_out_document):
    account.client.post(f"/jobs/{timed_out_document['jobId']}/retry", json={"id": uuid.uuid4()})
    tasks.run_queued()

    assert account.client.get(f"/documents/{timed_out_document['id']}").json["status"] == "ready"


def test_retry_does_not_revive_a_deleted_document(account, timed_out_document):
    account.client.delete(f"/documents/{timed_out_document['id']}")

    retry_path = f"/jobs/{timed_out_document['jobId']}/retry"
    assert_error(account.client.post(retry_path, json={"id": uuid.uuid4()}), 409, "conflict")
    assert get_used_quota(account, "document") == 0


def test_job_of_a_deleted_document_offers_no_retry(account, timed_out_document):
    cursor = request_sync(account.client)["cursor"]

    account.client.delete(f"/documents/{timed_out_document['id']}")

    [job] = request_sync(account.client, cursor)["jobs"]
    assert (job["canRetry"], job["error"]) == (False, "source_missing")


def test_delete_removes_the_document_and_its_files(account, tasks, storage):
    path = f"/documents/{process_document(account, tasks, PDF)['id']}"
    account.client.get(f"{path}/pages/1")

    assert account.client.delete(path).json["type"] == "document"
    assert_error(account.client.get(path), 404, "not_found")
    assert list_stored_keys(storage) == []


def test_delete_during_processing_refunds(account, tasks):
    account.client.delete(f"/documents/{post_document(account, PDF).json['id']}")
    tasks.run_queued()

    assert request_sync(account.client)["documents"] == []
    assert get_used_quota(account, "document") == 0


def test_repeated_upload_does_not_revive_a_deleted_document(account, tasks):
    document_id = process_document(account, tasks, PDF)["id"]
    account.client.delete(f"/documents/{document_id}")

    post_document(account, PDF, document_id=document_id)

    assert request_sync(account.client)["documents"] == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("GET", "/pages/1")])
def test_other_user_gets_404(account, create_account, method, suffix):
    path = f"/documents/{post_document(account, PDF).json['id']}{suffix}"

    assert_error(create_account().client.open(path, method=method), 404, "not_found")
