"""Adjusts the document that APIFlask generates, so that it yields clean client code."""

import json
import re
from functools import partial
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel
from werkzeug.routing import Rule

from octavo.schemas import ErrorResponse

# APIFlask builds the document from untyped nested dictionaries, which this module edits in place.
JsonObject = dict[str, Any]

_REFERENCE_PREFIX = "#/components/schemas/"
_REFERENCE_PATTERN = re.compile(rf'(?<="{_REFERENCE_PREFIX})[^"]+')
_PATH_PARAMETER_PATTERN = re.compile(r"<(?:\w+:)?(\w+)>")


def _simplify_schema_name(name: str) -> str:
    """Convert `SyncResponse.UserSchema` to `User`: APIFlask prefixes a model with its parent."""
    return name.rpartition(".")[2].removesuffix("Schema")


def _merge_schemas(schemas: JsonObject) -> JsonObject:
    merged_schemas: JsonObject = {}
    for qualified_name, schema in schemas.items():
        name = _simplify_schema_name(qualified_name)
        schema.pop("title", None)
        if merged_schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different schemas are named {name}")
    return merged_schemas


def _describe_path_parameters(rule: Rule, operation: JsonObject) -> None:
    for parameter in operation["parameters"]:
        if f"<uuid:{parameter['name']}>" in rule.rule:
            parameter["schema"]["format"] = "uuid"


def _describe_operations(app: APIFlask, paths: JsonObject) -> None:
    """Name each operation after its view, and give it the one error response."""
    error_schema = {"$ref": f"{_REFERENCE_PREFIX}{ErrorResponse.__name__}"}
    for rule in app.url_map.iter_rules():
        path = _PATH_PARAMETER_PATTERN.sub(r"{\1}", rule.rule)
        for method, operation in paths.get(path, {}).items():
            if method.upper() not in (rule.methods or ()):
                continue
            operation["operationId"] = to_camel(rule.endpoint.rpartition(".")[2])
            _describe_path_parameters(rule, operation)
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error_schema}},
            }


def _process_document(app: APIFlask, document: JsonObject) -> JsonObject:
    error_schema = ErrorResponse.model_json_schema(ref_template=_REFERENCE_PREFIX + "{model}")
    schemas = document["components"].setdefault("schemas", {})
    schemas.update(error_schema.pop("$defs"))
    schemas[ErrorResponse.__name__] = error_schema

    text = _REFERENCE_PATTERN.sub(
        lambda match: _simplify_schema_name(match[0]), json.dumps(document)
    )
    result: JsonObject = json.loads(text)
    result["components"]["schemas"] = _merge_schemas(result["components"]["schemas"])
    _describe_operations(app, result["paths"])
    return result


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_404_RESPONSE=False,
        AUTO_SERVERS=False,
    )
    app.spec_processor(partial(_process_document, app))
