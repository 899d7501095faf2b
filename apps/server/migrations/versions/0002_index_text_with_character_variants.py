"""Index again the text that contains a character whose folding changed.

Search terms and postings are derived data and must match the running tokenizer, so this migration
uses the application's own functions.
"""

import sqlalchemy as sa
from alembic import op

from octavo.retrieval.indexing import build_index
from octavo.retrieval.sources import Chunk, Source, SourceKind
from octavo.search_terms import build_search_terms

revision = "0002"
down_revision = "0001"

# Apostrophes and quotation marks, Hebrew and Arabic punctuation, Arabic letter variants, Devanagari
# candrabindu and nukta, Arabic presentation forms, and half-width voicing marks.
CHANGED_CHARACTER_PATTERN = (
    "[\u00ab\u00b4\u00bb\u02bb\u1ffd\u2032-\u2034\u2057\u05be\u05f3\u05f4\u060c\u061f\u066a-\u066c"
    "\u0671\u06c0-\u06c3\u06d5\u0901\u0929\u0931\u0934\u093c\u0958-\u095f"
    "\ufb50\ufb51\ufba4-\ufba9\ufbec\ufbed\uff9e\uff9f]"
)
TEXT_COLUMNS_BY_TABLE = {
    "conversations": "title",
    "messages": "content",
    "documents": "file_name",
    "transcripts": "title",
    "media_items": "title, prompt, lyrics",
}


def upgrade() -> None:
    connection = op.get_bind()
    for table, columns in TEXT_COLUMNS_BY_TABLE.items():
        reindex_rows(connection, table, columns)
    select_sources = sa.text("""
        SELECT id, user_id, kind, source_id FROM source_indexes
        WHERE id IN (SELECT index_id FROM passages WHERE text ~ :pattern)
    """)
    sources = connection.execute(select_sources, {"pattern": CHANGED_CHARACTER_PATTERN}).all()
    for index_id, user_id, kind, source_id in sources:
        reindex_source(connection, index_id, Source(user_id, SourceKind(kind), source_id))


def downgrade() -> None:
    """The schema is unchanged."""


def reindex_rows(connection: sa.Connection, table: str, columns: str) -> None:
    # A streaming or discarded answer has no terms, and must get none.
    select_rows = sa.text(f"""
        SELECT user_id, id, {columns} FROM {table}
        WHERE concat({columns}) ~ :pattern AND search_terms <> ''
    """).execution_options(yield_per=1_000)
    # The last condition skips a row that was edited since it was read.
    update_row = sa.text(f"""
        UPDATE {table} SET search_terms = CAST(:terms AS tsvector)
        WHERE user_id = :user_id AND id = :id AND concat({columns}) = :text
    """)
    for user_id, row_id, *texts in connection.execute(
        select_rows, {"pattern": CHANGED_CHARACTER_PATTERN}
    ):
        key = {"user_id": user_id, "id": row_id}
        terms = build_search_terms(user_id, *texts)
        connection.execute(
            update_row, {**key, "terms": terms, "text": "".join(filter(None, texts))}
        )


def reindex_source(connection: sa.Connection, index_id: int, source: Source) -> None:
    key = {"index_id": index_id}
    # The lock keeps the source from being deleted before its postings are inserted.
    lock_source = sa.text("SELECT id FROM source_indexes WHERE id = :index_id FOR KEY SHARE")
    if connection.scalar(lock_source, key) is None:
        return
    select_passages = sa.text(
        "SELECT location, text FROM passages WHERE index_id = :index_id ORDER BY position"
    )
    index = build_index(source, [Chunk(*row) for row in connection.execute(select_passages, key)])
    update_passages = sa.text("""
        UPDATE passages SET search_terms = CAST(terms AS tsvector)
        FROM unnest(CAST(:terms AS text[])) WITH ORDINALITY AS chunks (terms, number)
        WHERE index_id = :index_id AND position = number - 1
    """)
    connection.execute(update_passages, {**key, "terms": index.search_terms})
    connection.execute(sa.text("DELETE FROM postings WHERE index_id = :index_id"), key)
    insert_postings = sa.text("""
        INSERT INTO postings (index_id, term, weights)
        SELECT :index_id, * FROM unnest(CAST(:terms AS text[]), CAST(:weights AS bytea[]))
    """)
    postings = {"terms": list(index.postings), "weights": list(index.postings.values())}
    connection.execute(insert_postings, {**key, **postings})
