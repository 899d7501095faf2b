"""Request parsing and error responses that all AI protocols share."""

import json

from aiohttp import web


def create_error(
    exception_class: type[web.HTTPError],
    code: str,
    message: str,
    headers: dict[str, str] | None = None,
) -> web.HTTPError:
    text = json.dumps({"error": {"code": code, "message": message}})
    return exception_class(text=text, content_type="application/json", headers=headers)


def require(condition: object, message: str) -> None:
    """Reject the request with 400, as a real service does, unless `condition` holds."""
    if not condition:
        raise create_error(web.HTTPBadRequest, "invalid_request_error", message)


async def read_json_body(request: web.Request) -> dict[str, object]:
    try:
        body = await request.json()
    except ValueError:
        body = None
    require(isinstance(body, dict), "The body must be a JSON object")
    return body
