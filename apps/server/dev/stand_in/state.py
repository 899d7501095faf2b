from collections import deque
from dataclasses import dataclass, field
from typing import Literal

from aiohttp import web
from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

DEFAULT_TOKEN_INTERVAL_MS = 15
MAX_LOG_LENGTH = 500

FailureMode = Literal["error", "refusal", "timeout", "disconnect", "rate_limit", "garbage"]


class FaultConfig(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")

    failure_mode: FailureMode | None = None
    delay_ms: int = Field(default=0, ge=0)
    # The number of requests that fail before the service recovers; null means all of them.
    failure_count: int | None = Field(default=None, ge=0)
    # Only paths that contain this text are delayed or fail.
    path: str = ""
    # Overrides the interval between chat tokens.
    token_interval_ms: int | None = Field(default=None, ge=0)


@dataclass
class State:
    token_interval_ms: int
    fault_config: FaultConfig = field(default_factory=FaultConfig)
    open_request_count: int = 0
    # Both logs are newest first.
    requests: deque[dict[str, object]] = field(default_factory=lambda: deque(maxlen=MAX_LOG_LENGTH))
    mail: deque[dict[str, object]] = field(default_factory=lambda: deque(maxlen=MAX_LOG_LENGTH))


STATE_KEY = web.AppKey("state", State)


def get_state(request: web.Request) -> State:
    return request.app[STATE_KEY]
