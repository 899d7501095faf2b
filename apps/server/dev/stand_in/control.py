"""The routes that tests and the preview's dev panel use to inspect and configure the stand-in."""

from aiohttp import web
from pydantic import ValidationError

from dev.stand_in.protocol import read_json_body
from dev.stand_in.state import FaultConfig, get_state

routes = web.RouteTableDef()


@routes.post("/mail")
async def receive_mail(request: web.Request) -> web.Response:
    get_state(request).mail.appendleft(await read_json_body(request))
    return web.Response(status=202)


@routes.get("/mail")
async def list_mail(request: web.Request) -> web.Response:
    recipient = request.query.get("recipient", "").strip().lower()
    mail = get_state(request).mail
    return web.json_response([item for item in mail if recipient in ("", item["recipient"])])


@routes.get("/requests")
async def list_requests(request: web.Request) -> web.Response:
    return web.json_response(list(get_state(request).requests))


@routes.delete("/requests")
async def clear_requests(request: web.Request) -> web.Response:
    get_state(request).requests.clear()
    return web.Response(status=204)


@routes.get("/status")
async def get_status(request: web.Request) -> web.Response:
    return web.json_response({"openRequestCount": get_state(request).open_request_count})


@routes.get("/fault-config")
async def get_fault_config(request: web.Request) -> web.Response:
    return web.json_response(get_state(request).fault_config.model_dump(by_alias=True))


@routes.put("/fault-config")
async def set_fault_config(request: web.Request) -> web.StreamResponse:
    try:
        get_state(request).fault_config = FaultConfig.model_validate_json(await request.read())
    except ValidationError as error:
        raise web.HTTPBadRequest(text=str(error)) from error
    return await get_fault_config(request)
