from uuid import UUID

from apiflask import APIBlueprint

from octavo.accounts.auth import auth, get_current_user
from octavo.characters import service
from octavo.characters.schemas import (
    CharacterSchema,
    CreateCharacterRequest,
    UpdateCharacterRequest,
)
from octavo.revisions import TombstoneSchema

blueprint = APIBlueprint("characters", __name__)


@blueprint.post("/characters")
@blueprint.auth_required(auth)
@blueprint.input(CreateCharacterRequest, arg_name="body")
@blueprint.output(CharacterSchema, status_code=201)
def create_character(body: CreateCharacterRequest) -> CharacterSchema:
    return service.serialize_character(service.create_character(get_current_user(), body))


@blueprint.get("/characters/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(CharacterSchema)
def get_character(id: UUID) -> CharacterSchema:
    """Read a character, with a fresh avatar URL."""
    return service.get_character(get_current_user(), id)


@blueprint.put("/characters/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.input(UpdateCharacterRequest, arg_name="body")
@blueprint.output(CharacterSchema)
def update_character(id: UUID, body: UpdateCharacterRequest) -> CharacterSchema:
    """Replace a custom character's fields, or answer 409 if `revision` is stale."""
    return service.serialize_character(service.update_character(get_current_user(), id, body))


@blueprint.delete("/characters/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(TombstoneSchema)
def delete_character(id: UUID) -> TombstoneSchema:
    """Delete a custom character. Its conversations remain."""
    return TombstoneSchema.model_validate(service.delete_character(get_current_user(), id))
