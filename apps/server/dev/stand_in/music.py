import asyncio
from random import Random

from aiohttp import web

from dev.stand_in.audio import encode_mp3
from dev.stand_in.faults import apply_faults
from dev.stand_in.prompt import ChatPrompt
from dev.stand_in.protocol import require
from dev.stand_in.synthesis.melody import MELODY_RATE_HZ, compose_melody

TITLES = (
    "Windows Down",
    "Paper Lanterns",
    "Slow Tide",
    "Golden Hour",
    "Northbound",
    "First Light",
)
_COUPLETS = (
    "We left the map on the kitchen floor\nTook the long way out the old back door",
    "Salt in the air and the radio loud\nChasing the shadow of a single cloud",
    "Streetlights hum a song we know\nEvery window holds a glow",
    "I kept the ticket from the midnight train\nWrote your name in the morning rain",
    "Hold on, hold on, the night is young\nWe are a song that is still unsung",
    "Over the hills where the rivers bend\nI would start it all again",
)


def write_lyrics(description: str) -> str:
    couplets = Random(description).sample(_COUPLETS, len(_COUPLETS))
    verse, chorus, second_verse = ("\n".join(couplets[index : index + 2]) for index in (0, 2, 4))
    sections = [("Verse", verse), ("Chorus", chorus), ("Verse", second_verse), ("Chorus", chorus)]
    return "\n\n".join(f"[{name}]\n{lines}" for name, lines in sections)


def write_song_answer(prompt: ChatPrompt) -> str | None:
    if not prompt.instructions.startswith("You are a songwriter"):
        return None
    title = Random(prompt.last_text).choice(TITLES)
    needs_lyrics = "[Chorus]" in prompt.instructions
    return f"{title}\n\n{write_lyrics(prompt.last_text)}" if needs_lyrics else title


async def create_song(request: web.Request, body: dict[str, object]) -> web.Response:
    """Answer a `POST /audio/speech` request that names no voice, as music models do."""
    require(body.get("model"), "model is required")
    require(body.get("input"), "input is required")
    require(body.get("response_format") == "mp3", "response_format must be mp3")
    await apply_faults(request)
    description = f"{body.get('instructions')}{body['input']}"
    audio = await asyncio.to_thread(lambda: encode_mp3(compose_melody(description), MELODY_RATE_HZ))
    return web.Response(body=audio, content_type="audio/mpeg")
