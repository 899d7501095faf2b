from io import BytesIO

import pytest
from reportlab.pdfgen.canvas import Canvas

from tests.support.documents import process_document


@pytest.fixture
def read_form(account, tasks):
    """Uploads a form whose fields are on page 2, and returns the text of that page."""

    def upload_and_read_form(*fields):
        output = BytesIO()
        canvas = Canvas(output)
        canvas.drawString(50, 700, "Application")
        canvas.showPage()
        for field_type, options in fields:
            getattr(canvas.acroForm, field_type)(**options)
        canvas.showPage()
        canvas.save()
        document = process_document(account, tasks, output.getvalue())
        return account.client.get(f"/documents/{document['id']}/pages/2").json["text"]

    return upload_and_read_form


def test_filled_fields_are_page_text_with_their_labels(read_form):
    text = read_form(
        ("textfield", {"name": "f1", "tooltip": "Surname", "value": "Okafor"}),
        ("textfield", {"name": "City", "value": "Lagos"}),
        ("checkbox", {"name": "Student", "checked": True}),
    )

    assert text == "Surname: Okafor\nCity: Lagos\nStudent: Yes"


def test_only_the_selected_radio_button_is_read(read_form):
    text = read_form(
        ("radio", {"name": "Term", "value": "Spring"}),
        ("radio", {"name": "Term", "value": "Autumn", "selected": True}),
    )

    assert text == "Term: Autumn"


def test_values_that_the_page_does_not_display_are_left_out(read_form):
    text = read_form(
        ("textfield", {"name": "Empty"}),
        ("checkbox", {"name": "Unchecked"}),
        ("textfield", {"name": "Hidden", "value": "1", "annotationFlags": "hidden"}),
        ("textfield", {"name": "PIN", "value": "1234", "fieldFlags": "password"}),
    )

    assert text == ""
