"""Reads answers aloud. An answer is charged once, however many segments it has."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from octavo.accounts.models import User
from octavo.capabilities import require_capability
from octavo.characters.service import get_character
from octavo.chat.history import get_answer
from octavo.chat.models import Conversation, MessageStatus
from octavo.database import db, get_utc_now
from octavo.errors import ApiError, ErrorCode
from octavo.quota.models import QuotaType
from octavo.quota.service import charge_attempt, record_attempt
from octavo.revisions import find_owned_row, get_owned_row, increment_revision
from octavo.services import get_services, get_settings
from octavo.storage import build_row_prefix
from octavo.voice.models import Narration
from octavo.voice.schemas import SpeechSegment
from octavo.voice.segments import split_speech_segments
from octavo.voice.synthesis import get_speech_url

NARRATION_LIFETIME = timedelta(hours=12)


def _build_prefix(user_id: UUID, answer_id: UUID) -> str:
    return build_row_prefix(user_id, Narration.__tablename__, answer_id)


def _record_attempt_unless_charged(user: User, answer_id: UUID) -> date | None:
    increment_revision(user.id)
    is_charged = find_owned_row(Narration, user.id, answer_id) is not None
    attempted_on = None if is_charged else record_attempt(user, QuotaType.SPEECH)
    db.session.commit()
    return attempted_on


def _charge_once(user: User, answer_id: UUID, attempted_on: date) -> None:
    increment_revision(user.id)
    if find_owned_row(Narration, user.id, answer_id) is None:
        charge_attempt(user, QuotaType.SPEECH, attempted_on)
        db.session.add(Narration(user_id=user.id, id=answer_id))
    db.session.commit()


def create_speech_segment(user: User, message_id: UUID, segment_index: int) -> SpeechSegment:
    settings = require_capability(get_settings().speech)
    answer = get_answer(user.id, message_id)
    if answer.status == MessageStatus.STREAMING:
        raise ApiError(ErrorCode.CONFLICT, f"Answer {answer.id} is still streaming")
    segments = split_speech_segments(answer.content)
    if segment_index >= len(segments):
        return SpeechSegment(url=None, segment_count=len(segments))

    conversation = get_owned_row(Conversation, user.id, answer.conversation_id)
    voice_id = get_character(user, conversation.character_id).voice_id
    attempted_on = _record_attempt_unless_charged(user, answer.id)
    prefix = _build_prefix(user.id, answer.id)
    url = get_speech_url(settings, prefix, segments[segment_index], voice_id, user.id)
    if attempted_on:
        _charge_once(user, answer.id, attempted_on)
    return SpeechSegment(url=url, segment_count=len(segments))


def delete_expired_narrations() -> None:
    statement = select(Narration.user_id, Narration.id).where(
        Narration.created_at < get_utc_now() - NARRATION_LIFETIME
    )
    for user_id, answer_id in db.session.execute(statement).all():
        get_services().storage.delete_prefix(_build_prefix(user_id, answer_id))
        db.session.execute(delete(Narration).filter_by(user_id=user_id, id=answer_id))
        db.session.commit()
