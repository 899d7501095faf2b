import pytest
from PIL import ExifTags, Image, ImageCms

from octavo.errors import ApiError
from octavo.media.images import decode_image, encode_thumbnail
from tests.support.media_files import create_noise_image, encode_image

RED = (255, 0, 0)
# How a camera stores an upright picture under each EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


@pytest.fixture
def decode(tmp_path):
    def decode_content(content):
        path = tmp_path / "image"
        path.write_bytes(content)
        return decode_image(path, 2048)

    return decode_content


def assert_corner_color(image, expected_color):
    assert image.getpixel((4, 4)) == pytest.approx(expected_color, abs=12)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize("orientation", STORED_TRANSPOSITIONS)
def test_orientation_is_applied_once(decode, image_format, orientation):
    upright_image = Image.new("RGB", (96, 64), "blue")
    upright_image.paste(RED, (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored_image = upright_image.transpose(STORED_TRANSPOSITIONS[orientation])

    image = decode(encode_image(stored_image, image_format, exif=exif.tobytes()))

    assert image.size == (96, 64)
    assert_corner_color(image, RED)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("CMYK", (0, 255, 255, 0), "JPEG", RED),
        ("RGB", RED, "WEBP", RED),
        ("RGB", RED, "AVIF", RED),
        ("P", RED, "GIF", RED),
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("LA", (0, 128), "PNG", (127, 127, 127)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
    ],
)
def test_color_mode_becomes_opaque_rgb(decode, mode, color, image_format, expected_color):
    image = decode(encode_image(Image.new(mode, (16, 16), color), image_format))

    assert_corner_color(image, expected_color)


def test_color_profile_is_applied_before_it_is_removed(decode):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    # Exchanging the two tags makes a profile whose red primary is green.
    profile = profile.replace(b"rXYZ", b"TEMP").replace(b"gXYZ", b"rXYZ").replace(b"TEMP", b"gXYZ")

    image = decode(encode_image(Image.new("RGB", (16, 16), RED), icc_profile=profile))

    assert_corner_color(image, (0, 255, 0))
    assert image.info == {}


def test_malformed_color_profile_is_ignored(decode):
    image = decode(encode_image(Image.new("RGB", (16, 16), RED), icc_profile=b"invalid"))

    assert_corner_color(image, RED)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
@pytest.mark.parametrize("kept_byte_count", [30, 4000])
def test_truncated_file_is_damaged(decode, image_format, kept_byte_count):
    content = encode_image(create_noise_image((128, 128)), image_format)

    with pytest.raises(ApiError, match="file damaged"):
        decode(content[:kept_byte_count])


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_image_over_100_megapixels_is_refused(decode):
    with pytest.raises(ApiError, match="image too large"):
        decode(encode_image(Image.new("1", (10_001, 10_000)), "PNG"))


def test_thumbnail_of_noise_fits_in_40_kb():
    assert len(encode_thumbnail(create_noise_image((384, 384)))) <= 40_000
