from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
import time_machine

from octavo.accounts.models import User
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.quota.models import QuotaType
from octavo.quota.service import charge_quota, get_quota, refund_quota
from octavo.revisions import increment_revision


@pytest.fixture
def charge(app, account):
    """Charges in a transaction of its own, and returns the charged date or the error code."""

    def charge_account(quota_type, amount=1):
        with app.app_context():
            increment_revision(account.id)
            try:
                charged_on = charge_quota(db.session.get(User, account.id), quota_type, amount)
            except ApiError as error:
                return error.code
            db.session.commit()
            return charged_on

    return charge_account


def refund_image(app, account, charged_on):
    with app.app_context():
        increment_revision(account.id)
        refund_quota(account.id, QuotaType.IMAGE, 1, charged_on)
        db.session.commit()


def get_usage(app, account):
    with app.app_context():
        return get_quota(db.session.get(User, account.id)).usage


def test_first_charge_of_the_day_is_checked_against_the_limit(charge):
    assert charge(QuotaType.TRANSCRIPTION_MINUTE, 11) == ErrorCode.QUOTA_EXCEEDED


def test_free_plan_excludes_video(charge):
    assert charge(QuotaType.VIDEO) == ErrorCode.QUOTA_EXCEEDED


def test_simultaneous_charges_stop_at_the_limit(app, account, charge):
    with ThreadPoolExecutor(8) as executor:
        results = list(executor.map(charge, [QuotaType.IMAGE] * 20))

    assert results.count(ErrorCode.QUOTA_EXCEEDED) == 15
    assert get_usage(app, account).image.used == 5


def test_refund_after_midnight_leaves_the_new_day_unchanged(app, account, charge):
    with time_machine.travel(datetime(2030, 1, 1, 23, 59, tzinfo=UTC)):
        charged_on = charge(QuotaType.IMAGE)
    with time_machine.travel(datetime(2030, 1, 2, 0, 1, tzinfo=UTC)):
        charge(QuotaType.IMAGE)
        refund_image(app, account, charged_on)

        assert get_usage(app, account).image.used == 1


def test_refund_leaves_other_quota_types_unchanged(app, account, charge):
    charge(QuotaType.SONG)

    refund_image(app, account, charge(QuotaType.IMAGE))

    assert get_usage(app, account).song.used == 1


def test_refunded_attempts_are_capped_at_three_times_the_limit(app, account, charge):
    for _ in range(15):
        refund_image(app, account, charge(QuotaType.IMAGE))

    assert charge(QuotaType.IMAGE) == ErrorCode.ATTEMPT_LIMIT_EXCEEDED
