import zlib
from dataclasses import dataclass
from typing import Any


def hash_text(text: str) -> int:
    """Return a number that depends on `text` only, unlike the salted built-in hash()."""
    return zlib.crc32(text.encode())


def get_message_text(message: dict[str, Any]) -> str:
    content = message["content"]
    if isinstance(content, str):
        return content
    return "\n".join(part["text"] for part in content if part["type"] == "text")


@dataclass(frozen=True)
class ChatPrompt:
    """The `messages` of a chat request, as the answer writers read them."""

    messages: list[dict[str, Any]]

    @property
    def instructions(self) -> str:
        return "\n\n".join(
            get_message_text(message) for message in self.messages if message["role"] == "system"
        )

    @property
    def last_text(self) -> str:
        return get_message_text(self.messages[-1])

    @property
    def image_urls(self) -> list[str]:
        content = self.messages[-1]["content"]
        parts = [] if isinstance(content, str) else content
        return [part["image_url"]["url"] for part in parts if part["type"] == "image_url"]
