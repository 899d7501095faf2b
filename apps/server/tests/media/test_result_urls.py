"""Providers that answer with a download URL on another origin instead of the file."""

import pytest
from aiohttp import web
from PIL import Image

from dev.stand_in.background import serve_in_background
from dev.stand_in.synthesis.clip import render_clip
from octavo.providers import image as image_client
from tests.support.jobs import advance_clock, generate_media, get_outcome, submit_job
from tests.support.media_files import create_noise_image, encode_image


def create_server(method, path, handler):
    app = web.Application()
    app.router.add_route(method, path, handler)
    return serve_in_background(app)


@pytest.fixture
def download_headers(settings, override_settings):
    """Configures such an image provider, and collects the headers of each download."""
    headers = []

    async def send_file(request):
        headers.append(request.headers)
        return web.Response(body=encode_image(create_noise_image((64, 64))))

    async def send_url(_request):
        return web.json_response({"data": [{"url": f"{bucket_url}/result"}]})

    with (
        create_server("GET", "/result", send_file) as bucket_url,
        create_server("POST", "/images/generations", send_url) as provider_url,
    ):
        override_settings(image=settings.image.model_copy(update={"base_url": provider_url}))
        yield headers


def test_result_is_downloaded_without_the_api_key(account, tasks, download_headers):
    item = generate_media(account, tasks)

    (headers,) = download_headers
    assert item["width"] == 64
    assert "Authorization" not in headers


@pytest.mark.usefixtures("download_headers")
def test_result_over_the_size_limit_fails_the_job(account, tasks, monkeypatch):
    monkeypatch.setattr(image_client, "MAX_IMAGE_BYTES", 1000)
    job = submit_job(account)
    tasks.run_queued()

    assert get_outcome(account, job) == ("failed", "provider_error")


def test_video_is_downloaded_from_its_url_without_the_api_key(
    pro_account, tasks, settings, override_settings
):
    headers = []

    async def send_file(request):
        headers.append(request.headers)
        return web.Response(body=render_clip(Image.new("RGB", (64, 64)), 64, 64, 5))

    async def send_render(_request):
        return web.json_response({"id": "1", "status": "completed", "url": f"{bucket_url}/result"})

    with (
        create_server("GET", "/result", send_file) as bucket_url,
        create_server("*", "/videos{path:(/1)?}", send_render) as provider_url,
    ):
        override_settings(video=settings.video.model_copy(update={"base_url": provider_url}))
        job = submit_job(pro_account, "video")
        tasks.run_queued()
        with advance_clock(seconds=5):
            tasks.run_delayed()

    assert get_outcome(pro_account, job) == ("succeeded", None)
    assert ["Authorization" in request_headers for request_headers in headers] == [False]
