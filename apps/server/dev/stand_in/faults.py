import asyncio
from collections.abc import Sequence

from aiohttp import web

from dev.stand_in.protocol import create_error
from dev.stand_in.state import FailureMode, get_state


def drop_connection(request: web.Request) -> None:
    if request.transport:
        request.transport.close()


async def apply_faults(
    request: web.Request, custom_modes: Sequence[FailureMode] = (), is_delayed: bool = True
) -> FailureMode | None:
    """Apply the configured delay and failure to `request`.

    A failure mode in `custom_modes` is returned, for the handler to express in its own protocol.
    """
    config = get_state(request).fault_config
    if config.path not in request.path:
        return None
    mode = None if config.failure_count == 0 else config.failure_mode
    if mode and config.failure_count:
        config.failure_count -= 1
    if is_delayed:
        await asyncio.sleep(config.delay_ms / 1000)
    if mode is None or mode in custom_modes:
        return mode
    if mode == "refusal":
        raise create_error(web.HTTPBadRequest, "moderation_blocked", "The request was refused")
    if mode == "rate_limit":
        headers = {"Retry-After": "1", "retry-after-ms": "200"}
        raise create_error(web.HTTPTooManyRequests, "rate_limit_exceeded", "Rate limit", headers)
    if mode == "garbage":
        raise web.HTTPOk(text="<html>Not the protocol</html>", content_type="text/html")
    if mode == "timeout":
        # The handler is cancelled when the client disconnects.
        await asyncio.Event().wait()
    if mode == "disconnect":
        drop_connection(request)
    raise create_error(
        web.HTTPInternalServerError, "server_error", "Injected failure", {"retry-after-ms": "10"}
    )
