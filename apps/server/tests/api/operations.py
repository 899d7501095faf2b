"""Reads the operations of openapi.json and sends requests to them."""

import json
import uuid
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from urllib.parse import quote

from dev.stack.processes import SERVER_DIRECTORY
from tests.support.media_files import create_audio, create_noise_image, encode_image
from tests.support.pdfs import build_pdf

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
MULTIPART = "multipart/form-data"


def resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def list_variants(schema):
    """Return the alternatives of a union, other than null, or the schema itself."""
    schema = resolve_schema(schema)
    alternatives = schema.get("oneOf") or schema.get("anyOf") or [schema]
    return [resolve_schema(item) for item in alternatives if item.get("type") != "null"]


@cache
def create_valid_file(resource):
    if resource == "photos":
        return encode_image(create_noise_image((64, 64)))
    return build_pdf([["Sample text"] * 8]) if resource == "documents" else create_audio(1)


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def name(self):
        return self.definition["operationId"]

    @property
    def resource(self):
        return self.path.split("/")[1]

    @property
    def content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    @property
    def request_schema(self):
        """The schema of the whole request, as an object with `path`, `query` and `body`."""
        parts = {part: self._build_parameter_schema(part) for part in ("path", "query")}
        parts.update(("body", content["schema"]) for content in self.content.values())
        return {"type": "object", "properties": parts, "required": list(parts)}

    def _build_parameter_schema(self, location):
        parameters = [item for item in self.definition["parameters"] if item["in"] == location]
        return {
            "type": "object",
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item["required"]],
        }

    def send(self, client, request):
        """Send a value of `request_schema`, and read the response to its end."""
        segments = {name: quote(_encode(value), safe="") for name, value in request["path"].items()}
        options = {"query_string": {k: _encode(v) for k, v in request["query"].items()}}
        if MULTIPART in self.content:
            options["data"] = {
                name: (BytesIO(value), "file") if isinstance(value, bytes) else _encode(value)
                for name, value in request["body"].items()
            }
            options["content_type"] = MULTIPART
        elif self.content:
            options |= {"data": json.dumps(request["body"]), "content_type": "application/json"}
        return client.open(
            self.path.format(**segments), method=self.method, buffered=True, **options
        )


def _encode(value):
    """Return the text of a parameter or form field. Unlike JSON, it cannot hold a surrogate."""
    return str(value).encode(errors="replace").decode()


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


def build_example(schema, resource):
    """Return a valid value with only the required properties, and new UUIDs."""
    schema = list_variants(schema)[0]
    if "const" in schema or "enum" in schema:
        return schema.get("const") or schema["enum"][0]
    if schema["type"] == "object":
        required_names = schema.get("required", [])
        return {
            name: build_example(schema["properties"][name], resource) for name in required_names
        }
    if schema.get("format") == "uuid":
        return str(uuid.uuid4())
    if schema.get("format") == "binary":
        return create_valid_file(resource)
    return {"string": "text", "integer": 1, "boolean": True}[schema["type"]]


def build_requests_with_id(schema, resource, row_id, field_path=()):
    """Yield `(field_path, example)` for each UUID field of `schema`, with `row_id` in it."""
    for variant in list_variants(schema):
        if variant.get("format") == "uuid":
            yield field_path, row_id
        elif variant.get("type") == "array":
            for path, item in build_requests_with_id(
                variant["items"], resource, row_id, field_path
            ):
                yield path, [item]
        for name, field_schema in variant.get("properties", {}).items():
            values = build_requests_with_id(field_schema, resource, row_id, (*field_path, name))
            for path, value in values:
                yield path, build_example(variant, resource) | {name: value}
