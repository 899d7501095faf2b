from octavo.accounts.models import User
from octavo.capabilities import require_capability
from octavo.jobs.handlers import JobContext, JobResult
from octavo.jobs.inputs import ImageEditInput, ImageInput, ImageStyle
from octavo.jobs.models import JobType, StoredInput
from octavo.media.builders import build_image_item
from octavo.media.generation.base import (
    GenerationHandler,
    convert_decoding_errors,
    create_media_result,
)
from octavo.media.generation.sources import get_source_key, read_source_jpeg
from octavo.media.images import decode_image
from octavo.providers.image import generate_image
from octavo.quota.models import QuotaType
from octavo.services import get_settings

MAX_GENERATED_EDGE_PIXELS = 4096

STYLE_DESCRIPTIONS = {
    ImageStyle.PHOTO: "realistic photo, natural light, sharp detail",
    ImageStyle.POSTER: "vintage poster, flat shapes, limited warm palette",
    ImageStyle.NEON: "neon glow, saturated magenta and violet",
    ImageStyle.NIGHT: "night scene, moonlight, deep blue tones",
    ImageStyle.WATERCOLOR: "watercolor painting, soft washes on textured paper",
    ImageStyle.ANIME: "anime illustration, clean lines, cel shading",
    ImageStyle.AVATAR: "profile picture, one centered subject, plain background, no text",
}


def build_styled_prompt(image_input: ImageInput) -> str:
    if image_input.style is None:
        return image_input.prompt
    return f"{image_input.prompt}\n\nStyle: {STYLE_DESCRIPTIONS[image_input.style]}."


class ImageHandler(GenerationHandler):
    job_type = JobType.IMAGE
    quota_type = QuotaType.IMAGE

    def validate(self, user: User, job_input: StoredInput) -> None:
        require_capability(get_settings().image)
        super().validate(user, job_input)

    def run(self, context: JobContext) -> JobResult:
        return _generate_item(context, ImageInput.model_validate(context.input), None)


class ImageEditHandler(ImageHandler):
    job_type = JobType.IMAGE_EDIT

    def validate(self, user: User, job_input: StoredInput) -> None:
        get_source_key(user.id, ImageEditInput.model_validate(job_input))
        super().validate(user, job_input)

    def run(self, context: JobContext) -> JobResult:
        edit_input = ImageEditInput.model_validate(context.input)
        return _generate_item(context, edit_input, read_source_jpeg(context.user_id, edit_input))


def _generate_item(
    context: JobContext, image_input: ImageInput, source_jpeg: bytes | None
) -> JobResult:
    path = context.temporary_directory / "image"
    generate_image(
        require_capability(get_settings().image),
        build_styled_prompt(image_input),
        image_input.aspect_ratio,
        source_jpeg,
        path,
        context.abort_signal,
    )
    with convert_decoding_errors():
        image = decode_image(path, MAX_GENERATED_EDGE_PIXELS)
        item = build_image_item(context.user_id, context.job_id, image_input, image)
    return create_media_result(context, item)
