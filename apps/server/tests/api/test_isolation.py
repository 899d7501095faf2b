"""Calls every operation of openapi.json as the wrong caller, so a new route is covered too."""

import pytest

from tests.api.operations import OPERATIONS, build_example, build_requests_with_id
from tests.support.population import dump_database

PRIVATE_TEXT = "Zanzibar itinerary"

PUBLIC_OPERATIONS = {
    "getConfig",
    "getHealth",
    "getReadiness",
    "receiveAppStoreNotification",
    "receivePlayStoreNotification",
    "requestSignInCode",
    "signInWithApple",
    "signInWithGoogle",
    "verifySignInCode",
}
# The client chooses these IDs for a new row. Every other ID refers to an existing row.
NEW_ID_FIELDS = {("body", "id"), ("body", "conversationId"), ("body", "messageId")}

PRIVATE_OPERATIONS = [item for item in OPERATIONS if item.name not in PUBLIC_OPERATIONS]


def list_accepting_operations(client):
    requests = ((op, build_example(op.request_schema, op.resource)) for op in PRIVATE_OPERATIONS)
    return [op.name for op, request in requests if op.send(client, request).status_code != 401]


def get_revision(account, resource, row_id):
    return account.client.get(f"/{resource}/{row_id}").json["revision"]


def generate_requests(caller, foreign_ids, own_ids):
    """Yield each request that has one foreign ID, in any field, and is valid otherwise."""
    for operation in PRIVATE_OPERATIONS:
        for foreign_id in sorted(set(foreign_ids.values())):
            schema, resource = operation.request_schema, operation.resource
            for field, request in build_requests_with_id(schema, resource, foreign_id):
                if field != ("path", "id") and "id" in request["path"]:
                    request["path"]["id"] = own_ids[resource]
                if "revision" in request.get("body", {}):
                    request["body"]["revision"] = get_revision(caller, resource, own_ids[resource])
                yield operation, field, request


@pytest.fixture
def send_foreign_ids(create_populated_account, session, storage, stand_in, tasks):
    """Sends one user's IDs as another user, and returns the statuses by operation and field.

    Fails if that changed or revealed any of the owner's data.
    """
    owner, foreign_ids = create_populated_account(PRIVATE_TEXT)
    expected_rows = dump_database(session)
    expected_files = list(storage.list_prefix(f"users/{owner.id}/"))
    caller, own_ids = create_populated_account()
    stand_in.reset()

    def send_requests(is_field_selected):
        statuses, received_texts = set(), []
        for operation, field, request in generate_requests(caller, foreign_ids, own_ids):
            if is_field_selected(field):
                response = operation.send(caller.client, request)
                statuses.add((operation.name, field, response.status_code))
                received_texts.append(response.text)
        tasks.run_queued()
        received_texts.append(caller.client.get("/sync").text)
        received_texts.append(caller.client.get("/search?query=Zanzibar").text)
        received_texts.append(repr(stand_in.list_requests()))

        assert not [
            text for text in received_texts if PRIVATE_TEXT in text or str(owner.id) in text
        ]
        rows = dump_database(session)
        assert [name for name in rows if not expected_rows[name] <= rows[name]] == []
        assert list(storage.list_prefix(f"users/{owner.id}/")) == expected_files
        return statuses

    return send_requests


def test_every_operation_requires_a_token(client):
    assert list_accepting_operations(client) == []


def test_every_operation_refuses_a_revoked_token(account):
    account.client.post("/auth/sign-out")

    assert list_accepting_operations(account.client) == []


def test_reference_to_a_row_of_another_user_is_not_found(send_foreign_ids):
    statuses = send_foreign_ids(lambda field: field not in NEW_ID_FIELDS)

    assert ("getMedia", ("path", "id"), 404) in statuses
    assert [result for result in statuses if result[2] != 404] == []


def test_client_id_of_another_user_creates_a_separate_row(send_foreign_ids):
    statuses = send_foreign_ids(lambda field: field in NEW_ID_FIELDS)

    assert ("createCharacter", ("body", "id"), 201) in statuses
    assert [result for result in statuses if result[2] >= 500] == []
