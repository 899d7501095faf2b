from io import BytesIO
from uuid import UUID, uuid4

import pytest
from PIL import ExifTags, Image

from octavo.database import db
from octavo.media.photos import release_photos, retain_photos
from octavo.schemas import BYTES_PER_MB
from tests.support.assertions import assert_error
from tests.support.jobs import (
    advance_clock,
    download_file,
    generate_media,
    list_stored_keys,
    run_periodic_task,
)
from tests.support.media_files import create_noise_image, encode_image, post_photo


def change_references(app, change, account, photo):
    with app.app_context():
        change(account.id, [UUID(photo["id"])])
        db.session.commit()


def count_photos_after_two_days(app, storage):
    with advance_clock(days=2):
        run_periodic_task(app, "octavo.media.tasks.delete_expired_photos")
    return len(list_stored_keys(storage))


def test_stored_photo_has_no_location_or_other_metadata(account):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (60.0, 10.0, 0.0)}
    content = encode_image(Image.new("RGB", (64, 48)), exif=exif, comment="home", xmp=b"<home/>")

    stored_content = download_file(account, post_photo(account, content).json["remoteUrl"])

    assert not Image.open(BytesIO(stored_content)).getexif()
    assert b"home" not in stored_content


def test_large_photo_is_reduced(account):
    photo = post_photo(account, encode_image(Image.new("RGB", (4096, 1024)))).json

    assert (photo["width"], photo["height"]) == (2048, 512)


def test_renamed_file_is_unsupported(account):
    assert_error(post_photo(account, b"%PDF-1.7 not a photo"), 415, "unsupported_file")


def test_truncated_photo_is_damaged(account):
    content = encode_image(create_noise_image((200, 200)))

    assert_error(post_photo(account, content[:5000]), 422, "file_damaged")


def test_photo_over_25_mb_is_refused(account):
    assert_error(post_photo(account, bytes(25 * BYTES_PER_MB + 1)), 413, "file_too_large")


def test_copy_of_a_library_image_counts_against_the_storage_cap(account, tasks, override_settings):
    item = generate_media(account, tasks)
    override_settings(storage_cap_mb=0)

    response = account.client.post(f"/media/{item['id']}/photo", json={"id": uuid4()})

    assert_error(response, 413, "storage_full")


def test_repeated_upload_returns_the_first_photo(account):
    photo = post_photo(account).json

    response = post_photo(account, encode_image(Image.new("RGB", (8, 8))), photo["id"])

    assert response.json["width"] == photo["width"]


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ([], 0),
        ([retain_photos], 1),
        ([retain_photos, release_photos], 0),
        ([retain_photos, retain_photos, release_photos], 1),
    ],
)
def test_photo_expires_unless_it_is_referenced(app, account, storage, changes, expected_count):
    photo = post_photo(account).json
    for change in changes:
        change_references(app, change, account, photo)

    assert count_photos_after_two_days(app, storage) == expected_count
