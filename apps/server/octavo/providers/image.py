"""The client of `POST /images/generations` and `POST /images/edits`."""

from pathlib import Path

from pydantic import Base64Bytes, BaseModel, Field

from octavo.providers.errors import ProviderError
from octavo.providers.http import download_file, request_json
from octavo.providers.media_settings import ImageSettings
from octavo.providers.payloads import parse_payload
from octavo.providers.transport import AbortSignal

MAX_IMAGE_BYTES = 48 * 1024 * 1024


class _GeneratedImage(BaseModel):
    b64_json: Base64Bytes | None = None
    url: str | None = None


class _ImageResponse(BaseModel):
    data: list[_GeneratedImage] = Field(min_length=1)


def generate_image(
    settings: ImageSettings,
    prompt: str,
    aspect_ratio: str,
    source_jpeg: bytes | None,
    output_path: Path,
    abort_signal: AbortSignal,
) -> None:
    """Write a new image, or an edit of `source_jpeg`, to `output_path`."""
    fields = {"model": settings.model, "prompt": prompt, "size": settings.sizes[aspect_ratio]}
    if settings.request_base64:
        fields["response_format"] = "b64_json"
    if source_jpeg is None:
        payload = request_json(
            settings, "POST", "/images/generations", json=fields, abort_signal=abort_signal
        )
    else:
        files = {"image": ("image.jpg", source_jpeg, "image/jpeg")}
        payload = request_json(
            settings, "POST", "/images/edits", data=fields, files=files, abort_signal=abort_signal
        )
    image = parse_payload(_ImageResponse, payload).data[0]
    if image.b64_json:
        output_path.write_bytes(image.b64_json)
    elif image.url:
        with output_path.open("wb") as output_file:
            download_file(settings, image.url, output_file, MAX_IMAGE_BYTES)
    else:
        raise ProviderError("Image response has neither b64_json nor url")
