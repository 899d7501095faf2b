"""Asks the chat model for a song's title and for any lyrics that the user left out."""

import re
from dataclasses import dataclass

from octavo.jobs.inputs import MAX_LYRICS_LENGTH, MusicInput
from octavo.providers.chat import complete_chat
from octavo.providers.errors import ProviderError
from octavo.providers.settings import ChatSettings
from octavo.providers.transport import AbortSignal
from octavo.schemas import remove_unstorable_characters

MAX_TITLE_LENGTH = 80

_TITLE_INSTRUCTIONS = (
    "You are a songwriter. The user describes a song. Answer in the language of the description,"
    " in plain text and without commentary. Write a title of at most six words on the first line."
)
_LYRICS_INSTRUCTIONS = (
    " After it, write original lyrics of at most 250 words. Start each section with a tag such as"
    " [Verse], [Chorus] or [Bridge] on a line of its own."
)
_TITLE_LABEL_PATTERN = re.compile(r"^title\W*:", re.IGNORECASE)
_TITLE_DECORATION = ' \t\r#*_"“”«»'
_INLINE_TAG_PATTERN = re.compile(r"^(\[[^\]\n]+\])[ \t]*(?=\S)", re.MULTILINE)


@dataclass(frozen=True)
class SongText:
    title: str
    # None for an instrumental.
    lyrics: str | None


def describe_style(music_input: MusicInput) -> str:
    if music_input.genre is None:
        return music_input.prompt
    return f"{music_input.genre.replace('_', '-')}, {music_input.prompt}"


def write_song_text(
    settings: ChatSettings, music_input: MusicInput, abort_signal: AbortSignal
) -> SongText:
    lyrics = None if music_input.is_instrumental else music_input.lyrics
    needs_lyrics = not music_input.is_instrumental and not lyrics
    instructions = _TITLE_INSTRUCTIONS + (_LYRICS_INSTRUCTIONS if needs_lyrics else "")
    description = "\n\n".join(filter(None, [describe_style(music_input), lyrics]))
    answer = complete_chat(
        settings,
        [{"role": "system", "content": instructions}, {"role": "user", "content": description}],
        abort_signal,
    )
    title, written_lyrics = parse_song_answer(answer)
    if needs_lyrics and not written_lyrics:
        raise ProviderError("The chat model wrote no lyrics")
    lyrics = written_lyrics if needs_lyrics else lyrics
    return SongText(
        title=(title or music_input.prompt)[:MAX_TITLE_LENGTH],
        # Some music models discard the text that follows a tag on its line.
        lyrics=_INLINE_TAG_PATTERN.sub(r"\1\n", lyrics) if lyrics else None,
    )


def parse_song_answer(answer: str) -> tuple[str, str]:
    """Return the title and the lyrics, without the Markdown that models add despite the prompt."""
    text = remove_unstorable_characters(answer).replace("**", "").strip()
    title, lyrics = "", text
    if not text.startswith("["):
        title, _, lyrics = text.partition("\n")
    title = _TITLE_LABEL_PATTERN.sub("", title.strip(_TITLE_DECORATION)).strip(_TITLE_DECORATION)
    return title, lyrics.strip()[:MAX_LYRICS_LENGTH]
