from aiohttp import web
from aiohttp.typedefs import Handler

from dev.stand_in import chat, control, images, moderation, speech, transcription, videos
from dev.stand_in.protocol import create_error, read_json_body
from dev.stand_in.state import DEFAULT_TOKEN_INTERVAL_MS, STATE_KEY, State, get_state

ROUTE_TABLES = [
    control.routes,
    chat.routes,
    speech.routes,
    images.routes,
    videos.routes,
    moderation.routes,
    transcription.routes,
]
MAX_BODY_BYTES = 64 * 1024 * 1024


async def _describe_body(request: web.Request) -> dict[str, object] | None:
    if request.content_type == "application/json":
        return await read_json_body(request)
    form = await request.post()
    return {
        name: {"fileName": value.filename} if isinstance(value, web.FileField) else str(value)
        for name, value in form.items()
    } or None


@web.middleware
async def authenticate_and_record(request: web.Request, handler: Handler) -> web.StreamResponse:
    if not request.path.startswith("/v1/"):
        return await handler(request)
    scheme, _, api_key = request.headers.get("Authorization", "").partition(" ")
    if scheme != "Bearer" or not api_key:
        raise create_error(web.HTTPUnauthorized, "invalid_api_key", "A bearer token is required")
    state = get_state(request)
    headers = {name: value for name, value in request.headers.items() if name != "Authorization"}
    body = await _describe_body(request)
    state.requests.appendleft({"path": request.path, "headers": headers, "body": body})
    state.open_request_count += 1
    try:
        return await handler(request)
    finally:
        state.open_request_count -= 1


@web.middleware
async def answer_preflight(request: web.Request, handler: Handler) -> web.StreamResponse:
    return web.Response(status=204) if request.method == "OPTIONS" else await handler(request)


async def add_cors_headers(_request: web.Request, response: web.StreamResponse) -> None:
    """The preview's dev panel calls the control routes from another origin."""
    for name in ("Origin", "Methods", "Headers"):
        response.headers[f"Access-Control-Allow-{name}"] = "*"


def create_app(token_interval_ms: int = DEFAULT_TOKEN_INTERVAL_MS) -> web.Application:
    app = web.Application(
        middlewares=[answer_preflight, authenticate_and_record], client_max_size=MAX_BODY_BYTES
    )
    app[STATE_KEY] = State(token_interval_ms)
    app.on_response_prepare.append(add_cors_headers)
    for routes in ROUTE_TABLES:
        app.add_routes(routes)
    return app
