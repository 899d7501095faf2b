import pytest

from octavo.chat.events import DeltaEvent, encode_delta


@pytest.mark.parametrize(
    "text", ["Plain", 'A "quote", a \\ and 100%b', "Two\n\nlines", "字🌊\u2028"]
)
def test_delta_is_encoded_as_its_schema_describes(text):
    expected_data = DeltaEvent(type="delta", text=text).model_dump_json()

    assert encode_delta(text) == f"event: delta\ndata: {expected_data}\n\n".encode()
