import uuid
from threading import Barrier

from octavo.database import db
from octavo.retrieval.grounding import plan_grounding
from octavo.retrieval.indexing import delete_index
from octavo.retrieval.sources import Intent, Source, SourceKind
from tests.support.documents import insert_document

SECTION_COUNT = 3
PAGES = [f"Page {page}. " + "The survey continued. " * 80 for page in range(45)]


def plan_summary(source):
    plan = plan_grounding(source, question="", previous_questions=[], intent=Intent.SUMMARIZE)
    db.session.commit()
    return plan


def insert_source(account):
    return Source(account.id, SourceKind.DOCUMENT, uuid.UUID(insert_document(account, PAGES)))


def test_sections_are_requested_in_parallel_without_a_connection(app, account):
    source = insert_source(account)
    connection_counts = []
    with app.app_context():
        pool = db.engine.pool
        all_requested = Barrier(SECTION_COUNT, lambda: connection_counts.append(pool.checkedout()))

        def request_completion(_instructions, _text):
            all_requested.wait(timeout=10)
            return "Summary."

        list(plan_summary(source).summarize_sections(request_completion))

    assert connection_counts == [0]


def test_summary_completes_when_its_source_is_deleted_meanwhile(app, account):
    source = insert_source(account)
    with app.app_context():
        plan = plan_summary(source)
        delete_index(source)
        db.session.commit()

        *_, last_progress = plan.summarize_sections(lambda _instructions, _text: "Summary.")

    assert last_progress.completed_count == SECTION_COUNT
