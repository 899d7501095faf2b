"""Gives an account one of everything, through the API."""

import uuid

from sqlalchemy import select

from octavo.accounts.models import AppleRefreshToken
from octavo.database import Base, db
from octavo.retrieval.models import SectionSummary, SourceIndex
from octavo.signing import encrypt_text
from tests.support.documents import post_document
from tests.support.jobs import submit_job
from tests.support.media_files import create_audio, post_dictation, post_photo, post_transcript
from tests.support.pdfs import build_pdf


def _post(account, path, **body):
    response = account.client.post(path, json=body)
    assert response.status_code < 300, response.text
    response.get_data()
    return response


def _insert_indirect_rows(app, account):
    """Insert the rows that only Apple's service or a long document would cause."""
    with app.app_context():
        index_id = db.session.scalar(select(SourceIndex.id).filter_by(user_id=account.id))
        db.session.add(SectionSummary(index_id=index_id, request_digest="digest", text="Summary"))
        db.session.add(
            AppleRefreshToken(
                user_id=account.id, client_id="app", encrypted_token=encrypt_text("a")
            )
        )
        db.session.commit()


def populate_account(app, account, tasks, text):
    """Return one ID per API resource. The rows' titles and content contain `text`."""
    ids = {name: str(uuid.uuid4()) for name in ("characters", "conversations", "questions")}
    ids["photos"] = post_photo(account).json["id"]
    ids["media"] = submit_job(account, prompt=text)["id"]
    ids["jobs"] = ids["media"]
    ids["documents"] = post_document(account, build_pdf([[text] * 8]), f"{text}.pdf").json["id"]
    ids["transcripts"] = post_transcript(account, create_audio(2), title=text).json["id"]
    ids["dictations"] = str(uuid.uuid4())
    post_dictation(account, create_audio(0.2), id=ids["dictations"])
    tasks.run_queued()

    _post(account, "/characters", id=ids["characters"], name=text, persona=text)
    chat = {"conversationId": ids["conversations"], "messageId": ids["questions"], "content": text}
    _post(account, "/chat", **chat)
    messages = account.client.get(f"/conversations/{ids['conversations']}/messages").json
    ids["messages"] = messages["items"][0]["id"]
    _post(account, f"/messages/{ids['messages']}/speech")
    _post(account, "/reports", id=str(uuid.uuid4()), targetType="message", targetId=ids["messages"])
    _post(account, "/purchases", store="apple", receipt=f"dev:octavo.pro.monthly:{uuid.uuid4()}")
    deleted_character = _post(account, "/characters", id=str(uuid.uuid4()), name=text).json
    account.client.delete(f"/characters/{deleted_character['id']}")
    tasks.run_queued()
    _insert_indirect_rows(app, account)
    return ids


def dump_database(session):
    """Return every row of every table, as a set of strings per table name."""
    return {
        name: {repr(tuple(row)) for row in session.execute(select(table))}
        for name, table in Base.metadata.tables.items()
    }
