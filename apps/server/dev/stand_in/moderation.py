from aiohttp import web

from dev.stand_in.faults import apply_faults
from dev.stand_in.protocol import read_json_body, require
from dev.stand_in.state import get_state
from dev.stand_in.synthesis.palettes import mentions

FLAGGED_WORD_PATTERN = "gore|gory|nude|nsfw"

routes = web.RouteTableDef()


@routes.post("/v1/moderations")
async def create_moderation(request: web.Request) -> web.Response:
    body = await read_json_body(request)
    require(body.get("input"), "input is required")
    is_flagged = mentions(str(body["input"]), FLAGGED_WORD_PATTERN)
    config = get_state(request).fault_config
    # A general outage or delay skips moderation, so that it reaches the job and not its submission.
    if config.path or config.failure_mode == "refusal":
        is_flagged |= await apply_faults(request, custom_modes=("refusal",)) is not None
    return web.json_response({"results": [{"flagged": is_flagged}]})
