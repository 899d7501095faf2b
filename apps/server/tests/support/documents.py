"""Creates documents and transcripts for tests."""

import uuid
from io import BytesIO

from dev.sources import add_document, add_transcript
from octavo.database import db
from octavo.retrieval.chunking import TimedText


def post_document(account, content, file_name="notes.pdf", document_id=None):
    form = {"id": str(document_id or uuid.uuid4()), "file": (BytesIO(content), file_name)}
    return account.client.post("/documents", data=form)


def process_document(account, tasks, content, **options):
    """Upload a PDF, run its job and return the document."""
    response = post_document(account, content, **options)
    assert response.status_code == 202, response.text
    tasks.run_queued()
    return account.client.get(f"/documents/{response.json['id']}").json


def insert_document(account, page_texts, file_name="notes.pdf"):
    """Store a ready document without a PDF, and return its ID."""
    with account.client.application.app_context():
        document = add_document(account.id, page_texts, file_name)
        db.session.commit()
    return str(document.id)


def insert_transcript(account, texts_by_second, title="Lecture"):
    """Store a transcript without audio, and return its ID."""
    segments = [TimedText(*segment) for segment in texts_by_second.items()]
    with account.client.application.app_context():
        transcript = add_transcript(account.id, segments, title)
        db.session.commit()
    return str(transcript.id)
