"""Charges and refunds daily quota. Callers begin with `increment_revision` and commit."""

import uuid
from datetime import UTC, date, datetime, time, timedelta

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from octavo.accounts.models import User
from octavo.database import db, get_utc_now
from octavo.errors import ApiError, ErrorCode
from octavo.quota.limits import ATTEMPTS_PER_LIMIT_UNIT, get_daily_limit
from octavo.quota.models import QuotaType, QuotaUsage
from octavo.quota.schemas import QuotaCounter, QuotaCounters, QuotaSchema

_amount = bindparam("amount", type_=QuotaUsage.used.type)
# Built once: building this statement costs more CPU than running it.
_CHARGE_QUOTA = (
    insert(QuotaUsage)
    .values(used=_amount, attempted=_amount)
    .on_conflict_do_update(
        index_elements=[QuotaUsage.user_id, QuotaUsage.date, QuotaUsage.type],
        set_={"used": QuotaUsage.used + _amount, "attempted": QuotaUsage.attempted + _amount},
        where=(QuotaUsage.used + _amount <= bindparam("limit"))
        & (QuotaUsage.attempted + _amount <= bindparam("attempt_limit")),
    )
    .returning(QuotaUsage.used)
)


def _get_reset_time(day: date) -> datetime:
    return datetime.combine(day + timedelta(days=1), time.min, UTC)


def _check_quota_on(day: date, user: User, quota_type: QuotaType, amount: int) -> None:
    limit = get_daily_limit(user, quota_type)
    usage = db.session.get(QuotaUsage, (user.id, day, quota_type), populate_existing=True)
    used, attempted = (usage.used, usage.attempted) if usage else (0, 0)
    details = {
        "quotaType": quota_type,
        "used": used,
        "limit": limit,
        "amount": amount,
        "resetsAt": _get_reset_time(day),
    }
    if used + amount > limit:
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, details=details)
    if attempted + amount > limit * ATTEMPTS_PER_LIMIT_UNIT:
        raise ApiError(ErrorCode.ATTEMPT_LIMIT_EXCEEDED, details=details)


def check_quota(user: User, quota_type: QuotaType, amount: int = 1) -> None:
    """Raise what `charge_quota` would raise, without charging: a check before expensive work."""
    _check_quota_on(get_utc_now().date(), user, quota_type, amount)


def charge_quota(user: User, quota_type: QuotaType, amount: int = 1) -> date:
    """Charge today's quota in one statement and return the UTC date that a refund must name.

    Raises 402 past the daily limit and 429 past the attempt cap.
    """
    today = get_utc_now().date()
    limit = get_daily_limit(user, quota_type)
    parameters = {
        "user_id": user.id,
        "date": today,
        "type": quota_type,
        "amount": amount,
        "limit": limit,
        "attempt_limit": limit * ATTEMPTS_PER_LIMIT_UNIT,
    }
    # The statement's condition does not apply to the day's first charge, which is an insert.
    if amount > limit or db.session.connection().scalar(_CHARGE_QUOTA, parameters) is None:
        # A refused upsert still locks the row, so this reads the counts that refused it.
        _check_quota_on(today, user, quota_type, amount)
    return today


def refund_quota(user_id: uuid.UUID, quota_type: QuotaType, amount: int, charged_on: date) -> None:
    """Return a charge. Call it in the transaction that makes the status terminal, so only once."""
    db.session.execute(
        update(QuotaUsage)
        .where(
            QuotaUsage.user_id == user_id,
            QuotaUsage.date == charged_on,
            QuotaUsage.type == quota_type,
        )
        .values(used=func.greatest(QuotaUsage.used - amount, 0)),
        execution_options={"synchronize_session": False},
    )


def record_attempt(user: User, quota_type: QuotaType) -> date:
    """Check the limits and count one attempt, without a charge. Returns the attempt's UTC date.

    It is for work that ends within its request: no row would lead to a refund after a crash, so
    `charge_attempt` follows once the result exists.
    """
    attempted_on = charge_quota(user, quota_type)
    refund_quota(user.id, quota_type, 1, attempted_on)
    return attempted_on


def charge_attempt(user: User, quota_type: QuotaType, attempted_on: date) -> None:
    """Charge for a recorded attempt. Raises 402 if concurrent ones have used up the quota."""
    usage = db.session.get_one(
        QuotaUsage, (user.id, attempted_on, quota_type), populate_existing=True
    )
    if usage.used >= get_daily_limit(user, quota_type):
        _check_quota_on(attempted_on, user, quota_type, 1)
    usage.used += 1


def get_quota(user: User) -> QuotaSchema:
    today = get_utc_now().date()
    rows = db.session.execute(
        select(QuotaUsage.type, QuotaUsage.used).where(
            QuotaUsage.user_id == user.id, QuotaUsage.date == today
        )
    )
    used_by_type = {row.type: row.used for row in rows}
    counters = {
        quota_type.value: QuotaCounter(
            used=used_by_type.get(quota_type, 0), limit=get_daily_limit(user, quota_type)
        )
        for quota_type in QuotaType
    }
    return QuotaSchema(
        resets_at=_get_reset_time(today), usage=QuotaCounters.model_validate(counters)
    )
