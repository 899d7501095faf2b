import asyncio
import time
from dataclasses import dataclass, field
from uuid import uuid4

from aiohttp import web
from PIL import Image

from dev.stand_in.faults import apply_faults
from dev.stand_in.media_requests import read_image, read_prompt, read_size
from dev.stand_in.protocol import create_error, require
from dev.stand_in.state import get_state
from dev.stand_in.synthesis.clip import get_scene_size, render_clip
from dev.stand_in.synthesis.landscape import draw_landscape

# A render takes this long plus the `delayMs` that is configured when it is polled.
BASE_RENDER_SECONDS = 1.0

routes = web.RouteTableDef()


@dataclass(frozen=True)
class Render:
    prompt: str
    size: tuple[int, int]
    duration_sec: int
    reference_image: Image.Image | None
    is_refused: bool
    start_time: float = field(default_factory=time.monotonic)


_renders: dict[str, Render] = {}


def _get_render(request: web.Request) -> Render:
    render = _renders.get(request.match_info["render_id"])
    if render is None:
        raise create_error(web.HTTPNotFound, "not_found", "No such video")
    return render


def _get_progress(request: web.Request, render: Render) -> float:
    render_seconds = BASE_RENDER_SECONDS + get_state(request).fault_config.delay_ms / 1000
    return min(1, (time.monotonic() - render.start_time) / render_seconds)


def _render_mp4(render: Render) -> bytes:
    scene = render.reference_image or draw_landscape(render.prompt, *get_scene_size(*render.size))
    return render_clip(scene, *render.size, render.duration_sec)


@routes.post("/v1/videos")
async def create_video(request: web.Request) -> web.Response:
    require(request.content_type == "multipart/form-data", "The body must be multipart")
    form = await request.post()
    prompt, size = read_prompt(form), read_size(form)
    require(form.get("seconds") in ("5", "10"), "seconds must be 5 or 10")
    reference_image = read_image(form, "input_reference")
    require(
        reference_image is None or reference_image.size == size, "input_reference must match size"
    )
    failure_mode = await apply_faults(request, custom_modes=("refusal",), is_delayed=False)
    render_id = f"video_{uuid4().hex}"
    _renders[render_id] = Render(
        prompt, size, int(str(form["seconds"])), reference_image, failure_mode == "refusal"
    )
    return web.json_response({"id": render_id, "status": "queued", "progress": 0})


@routes.get("/v1/videos/{render_id}")
async def get_video(request: web.Request) -> web.Response:
    render = _get_render(request)
    await apply_faults(request, custom_modes=("refusal",), is_delayed=False)
    render_id = request.match_info["render_id"]
    if render.is_refused:
        error = {"code": "moderation_blocked", "message": "The request was refused"}
        return web.json_response({"id": render_id, "status": "failed", "error": error}, status=500)
    progress = _get_progress(request, render)
    status = "completed" if progress == 1 else "in_progress"
    return web.json_response({"id": render_id, "status": status, "progress": round(100 * progress)})


@routes.get("/v1/videos/{render_id}/content")
async def download_video(request: web.Request) -> web.Response:
    render = _get_render(request)
    require(_get_progress(request, render) == 1, "The video is not ready")
    await apply_faults(request, custom_modes=("refusal",), is_delayed=False)
    return web.Response(body=await asyncio.to_thread(_render_mp4, render), content_type="video/mp4")


@routes.delete("/v1/videos/{render_id}")
async def delete_video(request: web.Request) -> web.Response:
    _get_render(request)
    await apply_faults(request, custom_modes=("refusal",), is_delayed=False)
    render_id = request.match_info["render_id"]
    del _renders[render_id]
    return web.json_response({"id": render_id, "deleted": True})
