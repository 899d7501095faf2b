"""Image decoding and encoding. Imports little, so that the photo converter starts quickly."""

from io import BytesIO
from pathlib import Path

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from octavo.errors import ApiError, ErrorCode

MAX_PIXEL_COUNT = 100_000_000
THUMBNAIL_EDGE_PIXELS = 384
MAX_THUMBNAIL_BYTES = 40_000
_ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF")
_THUMBNAIL_QUALITIES = (82, 65, 45, 25, 5)

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


def decode_image(path: Path, max_edge_pixels: int) -> Image.Image:
    """Return upright, opaque sRGB pixels that carry no metadata."""
    try:
        with Image.open(path, formats=_ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise ApiError(ErrorCode.IMAGE_TOO_LARGE)
            image = _expand_to_8_bit_channels(source)
            image.thumbnail((max_edge_pixels, max_edge_pixels), Image.Resampling.LANCZOS)
            image = ImageOps.exif_transpose(image)
    except UnidentifiedImageError as error:
        is_damaged = _has_accepted_signature(path)
        raise ApiError(
            ErrorCode.FILE_DAMAGED if is_damaged else ErrorCode.UNSUPPORTED_FILE
        ) from error
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE) from error
    except (OSError, ValueError, EOFError, SyntaxError, RuntimeError) as error:
        raise ApiError(ErrorCode.FILE_DAMAGED) from error
    # A new image has an empty `info`, which drops EXIF, XMP, comments and the color profile.
    opaque_image = Image.new("RGB", image.size, "white")
    alpha = image.convert("RGBA").getchannel("A") if image.has_transparency_data else None
    opaque_image.paste(_convert_to_srgb(image), mask=alpha)
    return opaque_image


def _has_accepted_signature(path: Path) -> bool:
    with path.open("rb") as file:
        header = file.read(16)
    signature_checks = (Image.OPEN[name][1] for name in _ACCEPTED_FORMATS)
    return any(check and check(header) for check in signature_checks)


def _expand_to_8_bit_channels(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 256).convert("L")
    if image.mode in ("P", "1"):
        return image.convert("RGBA")
    return image


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    profile = image.info.get("icc_profile")
    if not profile or image.mode not in ("RGB", "RGBA", "CMYK"):
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(
            BytesIO(profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
        )
    except ImageCms.PyCMSError:
        # Viewers ignore a malformed profile too.
        return image.convert("RGB")
    return transform.apply(image)


def crop_to_ratio(image: Image.Image, ratio_width: int, ratio_height: int) -> Image.Image:
    """Return the largest centered region whose sides have exactly the given ratio."""
    scale = min(image.width // ratio_width, image.height // ratio_height)
    if scale == 0:
        raise ApiError(ErrorCode.FILE_DAMAGED)
    width, height = ratio_width * scale, ratio_height * scale
    left, top = (image.width - width) // 2, (image.height - height) // 2
    return image.crop((left, top, left + width, top + height))


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=92, subsampling=0)
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    """Return a WebP thumbnail at the highest quality that fits in MAX_THUMBNAIL_BYTES."""
    thumbnail = ImageOps.contain(
        image, (THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS), Image.Resampling.LANCZOS
    )
    for quality in _THUMBNAIL_QUALITIES:
        output = BytesIO()
        thumbnail.save(output, "WEBP", quality=quality)
        if output.tell() <= MAX_THUMBNAIL_BYTES:
            break
    return output.getvalue()
