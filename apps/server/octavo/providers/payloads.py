from typing import TypeVar

from pydantic import BaseModel, ValidationError

from octavo.providers.errors import ProviderError

Model = TypeVar("Model", bound=BaseModel)


def parse_payload(model: type[Model], payload: object) -> Model:
    try:
        return model.model_validate(payload)
    except ValidationError:
        # The validation error quotes the payload, which can hold user content.
        raise ProviderError(f"Provider response does not match {model.__name__}") from None
