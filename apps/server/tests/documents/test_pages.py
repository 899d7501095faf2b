from io import BytesIO

import pytest
from PIL import Image

from dev.sample_pdf import typeset_pdf
from octavo.documents import parser
from tests.support.assertions import assert_error
from tests.support.documents import post_document, process_document
from tests.support.jobs import download_file

PDF = typeset_pdf([["Tides", "They follow the moon."], ["Winds", "They follow pressure."]])


@pytest.fixture
def pages_path(account, tasks):
    return f"/documents/{process_document(account, tasks, PDF)['id']}/pages"


def read_level_range(account, page):
    return Image.open(BytesIO(download_file(account, page["imageUrl"]))).convert("L").getextrema()


def test_page_has_its_text(account, pages_path):
    page = account.client.get(f"{pages_path}/2").json

    assert (page["page"], page["pageCount"]) == (2, 2)
    assert page["text"] == "Winds\nThey follow pressure."


def test_page_image_shows_dark_text_on_white(account, pages_path):
    darkest, lightest = read_level_range(account, account.client.get(f"{pages_path}/1").json)

    assert darkest < 20
    assert lightest == 255


def test_page_image_shows_the_requested_page(account, tasks):
    document = process_document(account, tasks, typeset_pdf([["Tides"], [""], ["Winds"]]))

    pages = [account.client.get(f"/documents/{document['id']}/pages/{n}").json for n in (1, 2, 3)]

    assert [read_level_range(account, page)[0] == 255 for page in pages] == [False, True, False]


def test_page_is_rendered_once(account, pages_path, monkeypatch):
    account.client.get(f"{pages_path}/1")
    monkeypatch.setattr(parser, "PARSER_MODULE", "tests.documents.crashing_parser")

    assert account.client.get(f"{pages_path}/1").json["imageUrl"] is not None


def test_page_that_fails_to_render_keeps_its_text(account, pages_path, monkeypatch):
    monkeypatch.setattr(parser, "PARSER_MODULE", "tests.documents.crashing_parser")

    page = account.client.get(f"{pages_path}/1").json

    assert (page["imageUrl"], page["text"]) == (None, "Tides\nThey follow the moon.")


@pytest.mark.parametrize("page", [0, 3, 10**12])
def test_page_out_of_range_is_404(account, pages_path, page):
    assert_error(account.client.get(f"{pages_path}/{page}"), 404, "not_found")


def test_page_of_a_processing_document_is_not_ready(account):
    document_id = post_document(account, PDF).json["id"]

    assert_error(account.client.get(f"/documents/{document_id}/pages/1"), 409, "document_not_ready")


def test_upload_with_the_same_id_leaves_the_pages_of_another_user(account, create_account, tasks):
    document_id = process_document(account, tasks, PDF)["id"]

    process_document(create_account(), tasks, typeset_pdf([["Other"]]), document_id=document_id)

    page = account.client.get(f"/documents/{document_id}/pages/1").json
    assert page["text"] == "Tides\nThey follow the moon."
