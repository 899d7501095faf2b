"""The invariants of one account. Each function yields a description of every violation."""

from collections import Counter

from sqlalchemy import select

from octavo.chat.models import Conversation, Message, MessageRole, MessageStatus
from octavo.database import db
from octavo.documents.files import build_pdf_key
from octavo.documents.models import Document, DocumentStatus
from octavo.jobs.models import Job, JobType
from octavo.media.models import MediaItem, Photo, build_photo_key
from octavo.quota.models import QuotaType, QuotaUsage
from octavo.revisions import Tombstone
from octavo.services import get_services
from octavo.storage import build_row_prefix, build_user_prefix
from octavo.transcripts.handler import build_upload_key
from octavo.transcripts.models import Transcript
from octavo.voice.models import Narration
from tests.faults.client import is_delivered
from tests.support.chat import QUESTION
from tests.support.jobs import DEFAULT_INPUTS


def list_rows(model, user_id, **values):
    return db.session.scalars(select(model).filter_by(user_id=user_id, **values)).all()


def list_ids(model, user_id, **values):
    return {str(row.id) for row in list_rows(model, user_id, **values)}


def describe_differences(label, expected, actual):
    yield from (f"missing {label}: {item}" for item in expected - actual)
    yield from (f"unexpected {label}: {item}" for item in actual - expected)


def find_unfinished_rows(user_id, _ledger):
    rows = [
        *list_rows(Job, user_id, finished_at=None),
        *list_rows(Message, user_id, status=MessageStatus.STREAMING),
        *list_rows(Document, user_id, status=DocumentStatus.PROCESSING),
        *(row for row in list_rows(Conversation, user_id) if row.active_answer_id),
    ]
    yield from (f"{type(row).__name__} {row.id}" for row in rows)


def find_quota_errors(user_id, ledger):
    expected = Counter(
        {
            QuotaType.MESSAGE: sum(map(is_delivered, ledger.answers.values())),
            QuotaType.SPEECH: len(ledger.narrated_answer_ids),
            QuotaType.DICTATION: len(ledger.dictated_texts),
        }
    )
    for job in list_rows(Job, user_id):
        expected[job.quota_type] += job.quota_cost if job.is_succeeded else 0
    usage_rows = list_rows(QuotaUsage, user_id)
    for quota_type in QuotaType:
        used = sum(row.used for row in usage_rows if row.type == quota_type)
        if used != expected[quota_type]:
            yield f"quota_type={quota_type}: used={used}, delivered={expected[quota_type]}"


def find_message_errors(user_id, ledger):
    expected = {(id, "done", body["content"]) for id, body in ledger.questions.items()}
    expected |= {(id, answer["status"], answer["content"]) for id, answer in ledger.answers.items()}
    expected = {message for message in expected if message[0] not in ledger.deleted_message_ids}
    rows = list_rows(Message, user_id)
    actual = {(str(row.id), row.status, row.content) for row in rows}
    yield from describe_differences("message", expected, actual)

    visible_rows = [row for row in rows if not row.is_discarded]
    roles = {(row.conversation_id, row.position): row.role for row in visible_rows}
    if len(roles) != len(visible_rows):
        yield f"two messages of user_id={user_id} share a position"
    for (conversation_id, position), role in roles.items():
        if role == MessageRole.USER and (conversation_id, position + 1) not in roles:
            yield f"no answer follows position={position} of conversation_id={conversation_id}"


def find_job_errors(user_id, ledger):
    yield from describe_differences("job", ledger.job_ids, list_ids(Job, user_id))
    yield from describe_differences("photo", ledger.photo_ids, list_ids(Photo, user_id))
    jobs = [job for job in list_rows(Job, user_id) if job.is_succeeded]
    # A retry's document has the ID of the first job, and any other result has its own job's ID.
    expected = {job.input.get("document_id", str(job.id)) for job in jobs}
    actual = list_ids(MediaItem, user_id) | list_ids(Transcript, user_id)
    actual |= list_ids(Document, user_id, status=DocumentStatus.READY)
    yield from describe_differences("result", expected - list_ids(Tombstone, user_id), actual)


def _list_referenced_keys(user_id):
    for item in list_rows(MediaItem, user_id):
        yield from filter(None, [item.file_key, item.thumbnail_key])
    yield from (build_photo_key(user_id, photo.id) for photo in list_rows(Photo, user_id))
    yield from (transcript.audio_key for transcript in list_rows(Transcript, user_id))
    yield from (build_pdf_key(user_id, document.id) for document in list_rows(Document, user_id))
    for job in list_rows(Job, user_id, type=JobType.TRANSCRIPTION):
        if job.can_retry:
            yield build_upload_key(user_id, job.input["upload_job_id"])


def find_file_errors(user_id, ledger):
    speech_prefixes = tuple(
        build_row_prefix(user_id, Narration.__tablename__, answer_id)
        for answer_id in ledger.narrated_answer_ids
    )
    stored_objects = get_services().storage.list_prefix(build_user_prefix(user_id))
    actual = {item.key for item in stored_objects if not item.key.startswith(speech_prefixes)}
    yield from describe_differences("file", set(_list_referenced_keys(user_id)), actual)


def find_logged_secrets(log_text, accounts):
    secrets = [QUESTION, "@example.com", *(values["prompt"] for values in DEFAULT_INPUTS.values())]
    secrets += [account.token for account in accounts]
    return [f"the log contains {secret!r}" for secret in secrets if secret in log_text]


CHECKS_BY_INVARIANT = {
    "Every job and message is terminal": find_unfinished_rows,
    "Used quota equals the cost of what was delivered": find_quota_errors,
    "No acknowledged message is missing, changed or duplicated": find_message_errors,
    "No acknowledged job or result is missing or duplicated": find_job_errors,
    "No file is orphaned or missing after the sweep": find_file_errors,
}
