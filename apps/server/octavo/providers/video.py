"""The client of `/videos`, whose renders are created and then polled."""

from pathlib import Path
from urllib.parse import quote

from pydantic import BaseModel, Field

from octavo.providers.errors import ProviderError, ProviderRefusalError, is_refusal
from octavo.providers.http import FormPart, download_file, request_json, send_request
from octavo.providers.media_settings import VideoSettings
from octavo.providers.payloads import parse_payload
from octavo.providers.retry import RETRYABLE_STATUS_CODES

MAX_VIDEO_BYTES = 200 * 1024 * 1024
_FAILED_STATUSES = ("failed", "cancelled", "expired")


class VideoRender(BaseModel):
    id: str = Field(min_length=1)
    # A status that is neither completed nor failed means running.
    status: str = "queued"
    progress_percent: float | None = Field(default=None, alias="progress")
    url: str | None = None

    @property
    def is_completed(self) -> bool:
        return self.status == "completed"


def start_render(
    settings: VideoSettings,
    prompt: str,
    duration_sec: int,
    aspect_ratio: str,
    reference_jpeg: bytes | None,
) -> VideoRender:
    fields = {
        "model": settings.model,
        "prompt": prompt,
        "seconds": str(duration_sec),
        "size": settings.sizes[aspect_ratio],
    }
    # Parts without a file name make the body multipart even when there is no reference image.
    parts: dict[str, FormPart] = {name: (None, value) for name, value in fields.items()}
    if reference_jpeg is not None:
        parts["input_reference"] = ("reference.jpg", reference_jpeg, "image/jpeg")
    payload = request_json(settings, "POST", "/videos", files=parts)
    _raise_if_failed(payload)
    return parse_payload(VideoRender, payload)


def poll_render(settings: VideoSettings, render_id: str) -> VideoRender:
    """Return the state of a render. During an outage of the service it counts as running."""
    try:
        payload = request_json(settings, "GET", f"/{_get_render_path(render_id)}")
    except ProviderError as error:
        # Some services report a failed render with an HTTP error status.
        _raise_if_failed(error.payload)
        if not is_outage(error):
            raise
        return VideoRender(id=render_id)
    _raise_if_failed(payload)
    return parse_payload(VideoRender, payload)


def download_render(settings: VideoSettings, render: VideoRender, output_path: Path) -> None:
    url = render.url or f"{_get_render_path(render.id)}/content"
    with output_path.open("wb") as output_file:
        download_file(settings, url, output_file, MAX_VIDEO_BYTES)


def delete_render(settings: VideoSettings, render_id: str) -> None:
    send_request(settings, "DELETE", f"/{_get_render_path(render_id)}").close()


def is_outage(error: ProviderError) -> bool:
    """Return whether the same request can succeed later."""
    status_code = error.status_code
    return status_code is None or status_code >= 500 or status_code in RETRYABLE_STATUS_CODES


def _get_render_path(render_id: str) -> str:
    return f"videos/{quote(render_id, safe='')}"


def _raise_if_failed(payload: object) -> None:
    if is_refusal(payload):
        raise ProviderRefusalError("The video service refused the render")
    if isinstance(payload, dict) and payload.get("status") in _FAILED_STATUSES:
        raise ProviderError(f"The render has status={payload['status']}")
