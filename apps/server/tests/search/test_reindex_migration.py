"""Text that was indexed before migration 0002 is found after it."""

import unicodedata
from contextlib import contextmanager
from unittest import mock

import pytest

from tests.support.chat import send_message
from tests.support.documents import insert_document
from tests.support.migrations import run_migration

# The first text has half-width voicing marks, and the second a nukta.
TEXTS_AND_QUERIES = [("ｶﾞｲﾄﾞ", "ガイド"), ("ज़मीन", "जमीन")]


@contextmanager
def use_previous_folding():
    """For the texts of these tests, the previous release's folding equals NFKD."""
    with mock.patch(
        "octavo.tokenization._fold_run", lambda run: unicodedata.normalize("NFKD", run[0])
    ):
        yield


def search(account, query):
    return account.client.get("/search", query_string={"query": query}).json["items"]


@pytest.mark.parametrize(("text", "query"), TEXTS_AND_QUERIES)
def test_same_rows_are_found_as_in_a_new_account(app, create_populated_account, text, query):
    with use_previous_folding():
        old_account, _ = create_populated_account(text)
        insert_document(old_account, ["Intro", text], file_name=f"{text}.pdf")
    new_account, _ = create_populated_account(text)
    insert_document(new_account, ["Intro", text], file_name=f"{text}.pdf")
    assert search(old_account, query) == []

    run_migration(app, "0002")

    results, expected_results = (
        [(item["type"], item["title"], item["page"]) for item in search(account, query)]
        for account in (old_account, new_account)
    )
    assert results == expected_results
    assert {result[0] for result in results} == {"conversation", "document", "transcript", "media"}


def test_question_finds_its_page(app, account):
    with use_previous_folding():
        document_id = insert_document(account, [*["यह एक घर है।"] * 10, "यह ज़मीन है।"])

    run_migration(app, "0002")

    answer = send_message(account, "ज़मीन", documentId=document_id).answer
    assert answer["sourceChunks"][0]["page"] == 11


def test_other_words_of_an_indexed_text_are_still_found(app, account):
    with use_previous_folding():
        insert_document(account, ["Intro", "Puffins ｶﾞｲﾄﾞ"])

    run_migration(app, "0002")

    assert [item["page"] for item in search(account, "puffins")] == [2]
