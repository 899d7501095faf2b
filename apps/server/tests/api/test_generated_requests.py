"""Sends requests generated from openapi.json, valid and invalid, to every operation."""

import os

from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.api.operations import OPERATIONS, create_valid_file, list_variants

EXAMPLE_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "15"))
SESSION_ENDING_OPERATIONS = {"signOut", "deleteAccount"}

EDGE_TEXTS = [
    "",
    " ",
    "\x00",
    "\ud800",
    "%_\\'\"",
    "a:*&!(",
    "😀" * 40,
    "{{7*7}}",
    "../..",
    "a.b.c",
]
EDGE_VALUES = [
    None,
    True,
    -1,
    0,
    2**31,
    2**63,
    10**30,
    1.5,
    float("nan"),
    [],
    [[]],
    {},
    *EDGE_TEXTS,
]


def generate_text(schema):
    texts = st.text(min_size=schema.get("minLength", 0), max_size=schema.get("maxLength"))
    if "pattern" in schema:
        return st.from_regex(schema["pattern"], fullmatch=True)
    return st.sampled_from(schema["examples"]) if "examples" in schema else texts


def generate_file(resource):
    content = create_valid_file(resource)
    return st.just(content) | st.binary() | st.integers(0, len(content)).map(lambda n: content[:n])


def generate_valid_value(schema, resource, ids):
    """UUIDs mostly name the account's rows, so that requests get past the 404."""
    return st.one_of(generate_variant(variant, resource, ids) for variant in list_variants(schema))


def generate_variant(schema, resource, ids):
    if "const" in schema or "enum" in schema:
        return st.sampled_from(schema.get("enum") or [schema["const"]])
    if schema.get("format") == "uuid":
        return st.sampled_from(sorted(ids.values())) | st.uuids().map(str)
    if schema.get("format") == "binary":
        return generate_file(resource)
    if schema["type"] == "array":
        return st.lists(generate_valid_value(schema["items"], resource, ids), max_size=5)
    if schema["type"] == "object":
        fields = {
            name: generate_valid_value(field_schema, resource, ids)
            for name, field_schema in schema["properties"].items()
        }
        required_fields = {name: fields.pop(name) for name in schema.get("required", [])}
        return st.fixed_dictionaries(required_fields, optional=fields)
    if schema["type"] == "integer":
        return st.integers(schema.get("minimum"), schema.get("maximum"))
    return st.booleans() if schema["type"] == "boolean" else generate_text(schema)


def list_fields(value):
    """Yield `(object, key)` for every field at any depth."""
    for key, child in value.items():
        yield value, key
        if isinstance(child, dict):
            yield from list_fields(child)


@st.composite
def generate_request(draw, operation, ids):
    """Draw a valid request, and in half of the cases replace one field with an edge value."""
    request = draw(generate_valid_value(operation.request_schema, operation.resource, ids))
    if operation.resource in ids and "id" in request["path"]:
        request["path"]["id"] = draw(
            st.sampled_from([ids[operation.resource], request["path"]["id"]])
        )
    fields = [field for part in request.values() for field in list_fields(part)]
    if fields and draw(st.booleans()):
        parent, key = fields[draw(st.integers(0, len(fields) - 1))]
        parent[key] = draw(st.sampled_from(EDGE_VALUES))
    return request


def find_server_errors(operation, client, ids):
    failures = []

    # Requests change the account, so a failure cannot be replayed for shrinking.
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(generate_request(operation, ids))
    def send_request(request):
        if operation.send(client, request).status_code >= 500:
            failures.append((operation.name, request))

    send_request()
    return failures


def test_no_request_causes_a_server_error(create_populated_account):
    account, ids = create_populated_account()
    # The other operations need the rows and the session that these remove.
    operations = sorted(
        OPERATIONS,
        key=lambda item: (item.name in SESSION_ENDING_OPERATIONS, item.method == "DELETE"),
    )

    failures = [
        failure
        for operation in operations
        for failure in find_server_errors(operation, account.client, ids)
    ]

    assert failures == []
