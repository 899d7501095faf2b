from octavo.schemas import ApiModel


class SourceChunk(ApiModel):
    """A passage that was sent to the model: `page` of a document or `startSec` of a transcript."""

    page: int | None
    start_sec: float | None
    text: str
