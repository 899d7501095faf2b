from octavo.accounts.schemas import UserSchema
from octavo.characters.schemas import CharacterSchema
from octavo.chat.schemas import ConversationSchema
from octavo.documents.schemas import DocumentSchema
from octavo.jobs.schemas import JobSchema
from octavo.media.schemas import MediaItemSchema
from octavo.quota.schemas import QuotaSchema
from octavo.revisions import TombstoneSchema
from octavo.schemas import ApiModel
from octavo.transcripts.schemas import TranscriptSchema


class SyncQuery(ApiModel):
    cursor: str = ""


class SyncResponse(ApiModel):
    """One page of changes. `isFullSync` marks a first page that replaces all cached rows."""

    cursor: str
    has_more: bool
    is_full_sync: bool
    user: UserSchema
    quota: QuotaSchema
    characters: list[CharacterSchema]
    conversations: list[ConversationSchema]
    jobs: list[JobSchema]
    media: list[MediaItemSchema]
    documents: list[DocumentSchema]
    transcripts: list[TranscriptSchema]
    tombstones: list[TombstoneSchema]
