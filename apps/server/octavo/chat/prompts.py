"""Builds what the provider receives. It holds no user ID and no email address."""

from dataclasses import dataclass

from octavo.accounts.models import User
from octavo.characters.service import get_character
from octavo.chat.models import Conversation, Message, MessageRole
from octavo.chat.schemas import MAX_PHOTO_COUNT
from octavo.database import get_utc_now
from octavo.localization import LANGUAGE_NAMES
from octavo.media.photos import read_photo
from octavo.providers.chat import ChatMessage, create_multimodal_content
from octavo.retrieval.grounding import GroundingPlan, plan_grounding
from octavo.retrieval.sources import Source, SourceKind

CONTEXT_MESSAGE_COUNT = 20
FORMAT_INSTRUCTIONS = (
    "Your replies are shown on a phone as Markdown. Write maths as TeX between dollar signs, "
    "and name the language of each code block."
)


@dataclass(frozen=True)
class Prompt:
    instructions: str
    # Oldest first, ending with the question.
    context: list[Message]
    grounding: GroundingPlan | None


def _build_instructions(user: User, conversation: Conversation) -> str:
    character = get_character(user, conversation.character_id)
    parts = [character.persona, FORMAT_INSTRUCTIONS, f"Today is {get_utc_now():%Y-%m-%d} (UTC)."]
    if not character.is_built_in:
        parts.insert(0, f"You are a character named {character.name}.")
    if character.greeting and not character.is_default:
        parts.append(f"You opened the conversation with: {character.greeting}")
    if character.language:
        parts.append(f"Always reply in {LANGUAGE_NAMES[character.language]}.")
    else:
        language = LANGUAGE_NAMES[user.locale]
        parts.append(f"Reply in {language}, unless the user writes in or asks for another.")
    if user.personal_instructions:
        parts.append(f"The user's standing instructions:\n{user.personal_instructions}")
    return "\n\n".join(part for part in parts if part)


def _plan_grounding(conversation: Conversation, context: list[Message]) -> GroundingPlan | None:
    source_id = conversation.document_id or conversation.transcript_id
    if source_id is None:
        return None
    *earlier_messages, question = context
    return plan_grounding(
        Source(conversation.user_id, SourceKind(conversation.kind), source_id),
        question=question.content,
        previous_questions=[
            message.content for message in earlier_messages if message.role == MessageRole.USER
        ],
        previous_citations=earlier_messages[-1].citations if earlier_messages else [],
        intent=question.intent,
    )


def plan_prompt(user: User, conversation: Conversation, context: list[Message]) -> Prompt:
    """Do the database reads of a prompt, in the request's transaction."""
    instructions = _build_instructions(user, conversation)
    return Prompt(instructions, context, _plan_grounding(conversation, context))


def build_provider_messages(prompt: Prompt) -> list[ChatMessage]:
    """Complete a prompt with the quoted passages and the most recent photos, from storage."""
    instructions = prompt.instructions
    texts = [message.content for message in prompt.context]
    if prompt.grounding:
        instructions += f"\n\n{prompt.grounding.instructions}"
        texts[-1] = prompt.grounding.build_user_content()

    messages: list[ChatMessage] = []
    remaining_photo_count = MAX_PHOTO_COUNT
    for message, text in reversed(list(zip(prompt.context, texts, strict=True))):
        photo_ids = message.photo_ids[:remaining_photo_count]
        remaining_photo_count -= len(photo_ids)
        photos = [read_photo(message.user_id, photo_id) for photo_id in photo_ids]
        content = create_multimodal_content(text, photos) if photos else text
        messages.append({"role": message.role.value, "content": content})
    return [{"role": "system", "content": instructions}, *reversed(messages)]
