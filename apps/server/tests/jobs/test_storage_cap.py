from io import BytesIO

from octavo.schemas import BYTES_PER_MB
from octavo.storage import build_user_prefix
from tests.support.accounts import get_used_quota
from tests.support.assertions import assert_error
from tests.support.jobs import post_job


def test_generation_past_the_storage_cap_is_refused_without_charge(
    account, storage, override_settings
):
    override_settings(storage_cap_mb=1)
    key = f"{build_user_prefix(account.id)}photos/1/photo.jpg"
    storage.upload_stream(key, BytesIO(bytes(BYTES_PER_MB + 1)), "image/jpeg")

    assert_error(post_job(account), 413, "storage_full")
    assert get_used_quota(account, "image") == 0
