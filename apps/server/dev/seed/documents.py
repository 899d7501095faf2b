"""A PDF and a chat about it, answered as the stand-in would answer."""

import json
from datetime import timedelta
from io import BytesIO
from pathlib import Path

from dev.sample_pdf import typeset_pdf
from dev.seed.chat import add_conversation
from dev.sources import add_document
from dev.stand_in.chat import write_answer
from dev.stand_in.prompt import ChatPrompt, PromptMessage
from octavo.accounts.models import User
from octavo.characters.service import get_character
from octavo.chat.models import ConversationKind
from octavo.database import get_utc_now
from octavo.documents.files import build_pdf_key
from octavo.retrieval.grounding import CitedAnswer, plan_grounding
from octavo.retrieval.sources import Intent, Source, SourceKind
from octavo.search_terms import build_search_terms
from octavo.services import get_services

FILE_NAME = "Urban Trees Field Guide.pdf"
PAGES_PATH = Path(__file__).with_name("document_pages.json")
AGE = timedelta(hours=5)
INTENTS_BY_QUESTION = {
    "Summarize": Intent.SUMMARIZE,
    "How much water does a newly planted tree need?": None,
}


def seed_document(user: User) -> None:
    pages = json.loads(PAGES_PATH.read_text(encoding="utf-8"))
    pdf = typeset_pdf(pages)
    document = add_document(user.id, ["\n".join(page) for page in pages], FILE_NAME)
    document.size_bytes, document.created_at = len(pdf), get_utc_now() - AGE
    key = build_pdf_key(user.id, document.id)
    get_services().storage.upload_stream(key, BytesIO(pdf), "application/pdf")
    source = Source(user.id, SourceKind.DOCUMENT, document.id)

    def answer_question(question: str) -> CitedAnswer:
        intent = INTENTS_BY_QUESTION[question]
        plan = plan_grounding(source, question=question, previous_questions=[], intent=intent)
        prompt = ChatPrompt(
            messages=[PromptMessage(role="user", content=plan.build_user_content())]
        )
        return plan.resolve_citations(write_answer(prompt))

    character_id = get_character(user, None).id
    conversation = add_conversation(
        user, character_id, list(INTENTS_BY_QUESTION), get_utc_now() - AGE, answer_question
    )
    conversation.kind, conversation.document_id = ConversationKind.DOCUMENT, source.id
    conversation.title = FILE_NAME
    conversation.search_terms = build_search_terms(user.id, FILE_NAME)
