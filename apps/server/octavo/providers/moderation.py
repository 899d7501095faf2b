"""The client of `POST /moderations`."""

from pydantic import BaseModel, Field

from octavo.providers.errors import ProviderRefusalError
from octavo.providers.http import request_json
from octavo.providers.payloads import parse_payload
from octavo.providers.settings import ProviderSettings


class _Verdict(BaseModel):
    flagged: bool


class _ModerationResponse(BaseModel):
    results: list[_Verdict] = Field(min_length=1)


def moderate_text(settings: ProviderSettings, text: str) -> None:
    """Raise ProviderRefusalError if the service flags `text`."""
    body = {"model": settings.model, "input": text}
    payload = request_json(settings, "POST", "/moderations", json=body)
    if any(verdict.flagged for verdict in parse_payload(_ModerationResponse, payload).results):
        raise ProviderRefusalError("The moderation service flagged the text")
