"""Generates images and audio, and uploads them."""

from io import BytesIO
from pathlib import Path
from tempfile import NamedTemporaryFile
from uuid import uuid4

import av
import numpy as np
from PIL import Image

from octavo.audio.decoding import SPEECH_FORMAT, SampleFormat
from octavo.audio.encoding import WAV, Encoding, encode_audio

MP3 = Encoding("mp3", "libmp3lame", "audio/mpeg", {"b": "48k"})


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_noise_image(size):
    pixels = np.random.default_rng(0).integers(0, 256, (size[1], size[0], 3), np.uint8)
    return Image.fromarray(pixels)


def post_photo(account, content=None, photo_id=None):
    content = encode_image(Image.new("RGB", (64, 48), "red")) if content is None else content
    data = {"id": photo_id or uuid4(), "file": (BytesIO(content), "photo.jpg")}
    return account.client.post("/photos", data=data)


def create_samples(duration_sec, tone_spans=None):
    """Return silence with a tone during each `(start_sec, end_sec)`, by default throughout."""
    times = np.arange(round(duration_sec * SPEECH_FORMAT.rate_hz)) / SPEECH_FORMAT.rate_hz
    is_audible = np.zeros(len(times), bool)
    for start_sec, end_sec in [(0, duration_sec)] if tone_spans is None else tone_spans:
        is_audible |= (start_sec <= times) & (times < end_sec)
    return (8000 * np.sin(2 * np.pi * 220 * times) * is_audible).astype(np.int16)[:, None]


def create_audio(duration_sec, tone_spans=None, encoding=WAV):
    with NamedTemporaryFile() as file:
        samples = create_samples(duration_sec, tone_spans)
        encode_audio([samples], SPEECH_FORMAT, encoding, Path(file.name))
        return file.read()


def create_silent_flac(duration_sec, rate_hz):
    """Return a small file. At a `rate_hz` of 1, each of its frames decodes to up to 2 GB."""
    encoding = Encoding("flac", "flac", "audio/flac", {"frame_size": "65535"})
    with NamedTemporaryFile() as file:
        blocks = [np.zeros((rate_hz * 60, 1), np.int16)] * (duration_sec // 60)
        encode_audio(blocks, SampleFormat(rate_hz, "mono"), encoding, Path(file.name))
        return file.read()


def create_screen_recording(has_sound):
    """Return an MP4 file with two seconds of video."""
    output = BytesIO()
    with av.open(output, "w", "mp4") as container:
        video = container.add_stream("libx264", 1, width=64, height=64)
        if has_sound:
            audio = container.add_stream("aac", SPEECH_FORMAT.rate_hz, layout="mono")
            frame = av.AudioFrame.from_ndarray(create_samples(2).T, "s16", "mono")
            frame.sample_rate = SPEECH_FORMAT.rate_hz
            container.mux([*audio.encode(frame), *audio.encode(None)])
        for _ in range(2):
            container.mux(video.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 64)))))
        container.mux(video.encode(None))
    return output.getvalue()


def measure_duration(content):
    with av.open(BytesIO(content)) as container:
        return container.duration / av.time_base


def post_dictation(account, content, **fields):
    data = {"file": (BytesIO(content), "dictation.wav")} | fields
    return account.client.post("/dictations", data=data)


def post_transcript(account, content, file_name="Lecture 7.wav", **fields):
    data = {"id": uuid4(), "file": (BytesIO(content), file_name)} | fields
    return account.client.post("/transcripts", data=data)
