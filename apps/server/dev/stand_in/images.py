import asyncio
import base64
from collections.abc import Callable
from io import BytesIO

from aiohttp import web
from PIL import Image

from dev.stand_in.faults import apply_faults
from dev.stand_in.media_requests import read_image, read_prompt, read_size
from dev.stand_in.protocol import create_error, read_json_body
from dev.stand_in.synthesis.landscape import draw_landscape
from dev.stand_in.synthesis.restyling import restyle_image

routes = web.RouteTableDef()


def _encode_png(draw_image: Callable[[], Image.Image]) -> str:
    output = BytesIO()
    draw_image().save(output, "PNG", compress_level=1)
    return base64.b64encode(output.getvalue()).decode()


async def _create_response(
    request: web.Request, draw_image: Callable[[], Image.Image]
) -> web.Response:
    await apply_faults(request)
    encoded_image = await asyncio.to_thread(_encode_png, draw_image)
    return web.json_response({"data": [{"b64_json": encoded_image}]})


@routes.post("/v1/images/generations")
async def generate_image(request: web.Request) -> web.Response:
    body = await read_json_body(request)
    prompt, size = read_prompt(body), read_size(body)
    return await _create_response(request, lambda: draw_landscape(prompt, *size))


@routes.post("/v1/images/edits")
async def edit_image(request: web.Request) -> web.Response:
    form = await request.post()
    prompt, size, source = read_prompt(form), read_size(form), read_image(form, "image")
    if source is None:
        raise create_error(web.HTTPBadRequest, "invalid_request_error", "image is required")
    return await _create_response(request, lambda: restyle_image(source, prompt, *size))
