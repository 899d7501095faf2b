from uuid import UUID

from apiflask import APIBlueprint

from octavo.accounts.auth import auth, get_current_user
from octavo.media.models import MediaItem, Photo
from octavo.media.photo_import import copy_library_image, import_uploaded_photo
from octavo.media.schemas import (
    MAX_PHOTO_MB,
    CopyPhotoRequest,
    CreatePhotoRequest,
    MediaItemSchema,
    PhotoSchema,
)
from octavo.media.service import delete_media_item
from octavo.revisions import TombstoneSchema, get_owned_row
from octavo.uploads import accept_upload

blueprint = APIBlueprint("media", __name__)


@blueprint.get("/media/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(MediaItemSchema)
def get_media(id: UUID) -> MediaItemSchema:
    """Read a media item with freshly signed URLs."""
    return MediaItemSchema.model_validate(get_owned_row(MediaItem, get_current_user().id, id))


@blueprint.delete("/media/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(TombstoneSchema)
def delete_media(id: UUID) -> TombstoneSchema:
    return TombstoneSchema.model_validate(delete_media_item(get_current_user().id, id))


@blueprint.post("/media/<uuid:id>/photo")
@blueprint.auth_required(auth)
@blueprint.input(CopyPhotoRequest, arg_name="body")
@blueprint.output(PhotoSchema, 201)
def create_photo_from_media(id: UUID, body: CopyPhotoRequest) -> PhotoSchema:
    """Copy a generated image to a photo, for use as an avatar."""
    return PhotoSchema.model_validate(copy_library_image(get_current_user().id, body.id, id))


@blueprint.post("/photos")
@blueprint.auth_required(auth)
@accept_upload(max_mb=MAX_PHOTO_MB)
@blueprint.input(CreatePhotoRequest, location="files", arg_name="body")
@blueprint.output(PhotoSchema, 201)
def create_photo(body: CreatePhotoRequest) -> PhotoSchema:
    """Store a photo upright and without metadata. It expires after a day unless it is in use."""
    return PhotoSchema.model_validate(
        import_uploaded_photo(get_current_user().id, body.id, body.file)
    )


@blueprint.get("/photos/<uuid:id>")
@blueprint.auth_required(auth)
@blueprint.output(PhotoSchema)
def get_photo(id: UUID) -> PhotoSchema:
    """Read a photo with a freshly signed URL."""
    return PhotoSchema.model_validate(get_owned_row(Photo, get_current_user().id, id))
