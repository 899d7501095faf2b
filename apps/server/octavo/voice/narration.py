"""Reads answers aloud. An answer is charged once, however many segments it has."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from octavo.accounts.models import User
from octavo.capabilities import require_capability
from octavo.characters.service import get_character
from octavo.chat.history import get_answer
from octavo.chat.models import Conversation, MessageStatus
from octavo.database import db, get_utc_now
from octavo.errors import ApiError, ErrorCode
from octavo.quota.models import QuotaType
from octavo.quota.service import charge_quota, refund_quota
from octavo.revisions import find_owned_row, get_owned_row, increment_revision
from octavo.services import get_services, get_settings
from octavo.storage import StorageError, build_row_prefix
from octavo.voice.models import Narration
from octavo.voice.schemas import SpeechSegment
from octavo.voice.segments import split_speech_segments
from octavo.voice.synthesis import get_speech_url

NARRATION_LIFETIME = timedelta(hours=12)


def _build_prefix(user_id: UUID, answer_id: UUID) -> str:
    return build_row_prefix(user_id, Narration.__tablename__, answer_id)


def _charge_once(user: User, answer_id: UUID) -> None:
    increment_revision(user.id)
    if find_owned_row(Narration, user.id, answer_id) is None:
        charged_on = charge_quota(user, QuotaType.SPEECH)
        db.session.add(
            Narration(user_id=user.id, id=answer_id, charged_on=charged_on, has_audio=False)
        )
    db.session.commit()


def _refund_if_silent(user_id: UUID, answer_id: UUID) -> None:
    increment_revision(user_id)
    narration = find_owned_row(Narration, user_id, answer_id)
    if narration and not narration.has_audio:
        refund_quota(user_id, QuotaType.SPEECH, 1, narration.charged_on)
        db.session.delete(narration)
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
    _charge_once(user, answer.id)
    prefix = _build_prefix(user.id, answer.id)
    try:
        url = get_speech_url(settings, prefix, segments[segment_index], voice_id)
    except (ApiError, StorageError):
        _refund_if_silent(user.id, answer.id)
        raise
    db.session.execute(
        update(Narration).filter_by(user_id=user.id, id=answer.id).values(has_audio=True)
    )
    db.session.commit()
    return SpeechSegment(url=url, segment_count=len(segments))


def delete_expired_narrations() -> None:
    statement = select(Narration.user_id, Narration.id).where(
        Narration.created_at < get_utc_now() - NARRATION_LIFETIME
    )
    for user_id, answer_id in db.session.execute(statement).all():
        get_services().storage.delete_prefix(_build_prefix(user_id, answer_id))
        db.session.execute(delete(Narration).filter_by(user_id=user_id, id=answer_id))
        db.session.commit()
