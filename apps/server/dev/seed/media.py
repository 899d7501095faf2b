from datetime import timedelta
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from PIL import Image

from dev.stand_in.audio import encode_mp3
from dev.stand_in.music import write_lyrics
from dev.stand_in.synthesis.clip import get_scene_size, render_clip
from dev.stand_in.synthesis.landscape import draw_landscape
from dev.stand_in.synthesis.melody import MELODY_RATE_HZ, compose_melody
from octavo.accounts.models import User
from octavo.database import db, get_utc_now
from octavo.jobs.inputs import AspectRatio, Genre, ImageInput, ImageStyle, MusicInput, VideoInput
from octavo.media.builders import (
    add_media_item,
    build_image_item,
    build_song_item,
    build_video_item,
)
from octavo.media.songwriting import SongText
from octavo.revisions import increment_revision

IMAGE_EDGE_PIXELS = 768
VIDEO_SIZE = (640, 360)
IMAGE_INPUTS = [
    ImageInput(prompt=prompt, aspect_ratio=aspect_ratio, style=style)
    for prompt, aspect_ratio, style in [
        ("A red kite over rolling hills at sunset", AspectRatio.SQUARE, None),
        ("A neon city skyline across the bay", AspectRatio.WIDE, ImageStyle.NEON),
        ("Pine forest below the mountains", AspectRatio.PORTRAIT, ImageStyle.PHOTO),
        ("Desert dunes at noon", AspectRatio.LANDSCAPE, ImageStyle.POSTER),
        ("Mountain peaks under the stars", AspectRatio.TALL, ImageStyle.NIGHT),
        ("A quiet lake in the morning mist", AspectRatio.SQUARE, ImageStyle.WATERCOLOR),
    ]
]
VIDEO_INPUT = VideoInput(prompt="A sailing boat off the coast", duration_sec=5, aspect_ratio="16:9")
MUSIC_INPUT = MusicInput(prompt="A summer road trip anthem with a big chorus", genre=Genre.POP)


@cache
def _draw_image(prompt: str, aspect_ratio: AspectRatio) -> Image.Image:
    sides = aspect_ratio.sides
    return draw_landscape(prompt, *(IMAGE_EDGE_PIXELS * side // max(sides) for side in sides))


@cache
def _render_video() -> bytes:
    scene = draw_landscape(VIDEO_INPUT.prompt, *get_scene_size(*VIDEO_SIZE))
    return render_clip(scene, *VIDEO_SIZE, VIDEO_INPUT.duration_sec)


@cache
def _render_song() -> bytes:
    return encode_mp3(compose_melody(MUSIC_INPUT.prompt), MELODY_RATE_HZ)


def seed_media(user: User) -> None:
    items = [
        build_image_item(user.id, uuid4(), item, _draw_image(item.prompt, item.aspect_ratio))
        for item in IMAGE_INPUTS
    ]
    with TemporaryDirectory() as directory:
        video_path, song_path = Path(directory, "video"), Path(directory, "song")
        video_path.write_bytes(_render_video())
        song_path.write_bytes(_render_song())
        song_text = SongText("Windows Down", write_lyrics(MUSIC_INPUT.prompt))
        items.insert(1, build_song_item(user.id, uuid4(), MUSIC_INPUT, song_text, song_path))
        items.insert(2, build_video_item(user.id, uuid4(), VIDEO_INPUT, video_path))
    for index, item in enumerate(items):
        item.created_at = get_utc_now() - timedelta(hours=1 + 7 * index)
        add_media_item(item, increment_revision(user.id))
    db.session.commit()
