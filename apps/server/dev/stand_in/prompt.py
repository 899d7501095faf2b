import zlib
from typing import Literal

from pydantic import BaseModel, Field


def hash_text(text: str) -> int:
    """Return a number that depends on `text` only, unlike the salted built-in hash()."""
    return zlib.crc32(text.encode())


class TextPart(BaseModel):
    type: Literal["text"]
    text: str


class ImageUrl(BaseModel):
    url: str


class ImagePart(BaseModel):
    type: Literal["image_url"]
    image_url: ImageUrl


class PromptMessage(BaseModel):
    role: Literal["system", "user", "assistant"]
    content: str | list[TextPart | ImagePart] = Field(min_length=1)

    @property
    def text(self) -> str:
        if isinstance(self.content, str):
            return self.content
        return "\n".join(part.text for part in self.content if isinstance(part, TextPart))


class ChatPrompt(BaseModel):
    """The `messages` of a chat request, as the answer writers read them."""

    messages: list[PromptMessage] = Field(min_length=1)

    @property
    def instructions(self) -> str:
        return "\n\n".join(message.text for message in self.messages if message.role == "system")

    @property
    def last_text(self) -> str:
        return self.messages[-1].text

    @property
    def image_urls(self) -> list[str]:
        content = self.messages[-1].content
        parts = [] if isinstance(content, str) else content
        return [part.image_url.url for part in parts if isinstance(part, ImagePart)]
