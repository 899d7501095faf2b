"""Stores generated files and builds their rows, which the caller adds to a transaction."""

import base64
from io import BytesIO
from pathlib import Path
from uuid import UUID

import thash
from PIL import Image

from octavo.audio.process import convert_song
from octavo.audio.results import M4A_MIME_TYPE
from octavo.database import db
from octavo.jobs.inputs import AspectRatio, ImageInput, MusicInput, VideoInput
from octavo.media.images import crop_to_ratio, encode_jpeg, encode_thumbnail
from octavo.media.models import MediaItem, MediaType
from octavo.media.songwriting import SongText
from octavo.providers.music import MAX_SONG_DURATION_SEC
from octavo.search_terms import build_search_terms
from octavo.services import get_services
from octavo.storage import build_row_prefix
from octavo.storage_usage import record_stored_bytes
from octavo.subprocesses import Decoder

VIDEO_TIMEOUT_SECONDS = 120

_video_decoder = Decoder("octavo.media.video_converter", max_process_count=2)


def build_image_item(
    user_id: UUID, media_id: UUID, image_input: ImageInput, image: Image.Image
) -> MediaItem:
    image = crop_to_ratio(image, *image_input.aspect_ratio.sides)
    item = MediaItem(
        user_id=user_id,
        id=media_id,
        type=MediaType.IMAGE,
        mime_type="image/jpeg",
        prompt=image_input.prompt,
        aspect_ratio=image_input.aspect_ratio,
        style=image_input.style,
    )
    item.file_key = _store_file(item, "image.jpg", encode_jpeg(image), item.mime_type)
    _attach_preview(item, image)
    return item


def build_video_item(
    user_id: UUID, media_id: UUID, video_input: VideoInput, path: Path
) -> MediaItem:
    poster_path = path.with_name("poster.bmp")
    output = _video_decoder.run(path, poster_path, timeout_seconds=VIDEO_TIMEOUT_SECONDS)
    item = MediaItem(
        user_id=user_id,
        id=media_id,
        type=MediaType.VIDEO,
        mime_type="video/mp4",
        prompt=video_input.prompt,
        aspect_ratio=AspectRatio(video_input.aspect_ratio),
        duration_sec=round(float(output), 2),
    )
    item.file_key = _store_file(item, "video.mp4", path.read_bytes(), item.mime_type)
    with Image.open(poster_path) as poster:
        _attach_preview(item, poster)
    return item


def build_song_item(
    user_id: UUID, media_id: UUID, music_input: MusicInput, song_text: SongText, path: Path
) -> MediaItem:
    output_path = path.with_name("song.m4a")
    song = convert_song(path, output_path, MAX_SONG_DURATION_SEC)
    item = MediaItem(
        user_id=user_id,
        id=media_id,
        type=MediaType.SONG,
        mime_type=M4A_MIME_TYPE,
        prompt=music_input.prompt,
        title=song_text.title,
        lyrics=song_text.lyrics,
        genre=music_input.genre,
        duration_sec=song.duration_sec,
        waveform=song.waveform,
    )
    item.file_key = _store_file(item, output_path.name, output_path.read_bytes(), item.mime_type)
    return item


def add_media_item(item: MediaItem, revision: int) -> None:
    item.revision = revision
    item.search_terms = build_search_terms(item.user_id, item.title, item.prompt, item.lyrics)
    db.session.add(item)


def _attach_preview(item: MediaItem, image: Image.Image) -> None:
    item.width, item.height = image.size
    item.thumbhash = base64.b64encode(bytes(thash.encode(image))).decode()
    item.thumbnail_key = _store_file(item, "thumbnail.webp", encode_thumbnail(image), "image/webp")


def _store_file(item: MediaItem, file_name: str, content: bytes, content_type: str) -> str:
    key = build_row_prefix(item.user_id, MediaItem.__tablename__, item.id) + file_name
    get_services().storage.upload_stream(key, BytesIO(content), content_type)
    record_stored_bytes(item.user_id, len(content))
    return key
