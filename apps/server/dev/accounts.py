"""Creates accounts without a sign-in, for test logins, tests and benchmarks."""

import uuid
from collections.abc import Mapping
from datetime import timedelta

from octavo.accounts.models import Identity, IdentityProvider, Store, User
from octavo.database import db, get_utc_now
from octavo.quota.models import QuotaType, QuotaUsage

PRO_DURATION = timedelta(days=365)


def create_user(
    *,
    email: str | None = None,
    is_pro: bool = False,
    has_ai_consent: bool = True,
    usage: Mapping[QuotaType, int] | None = None,
) -> User:
    """Add a user to the open transaction. `usage` is the quota already used today."""
    now = get_utc_now()
    email = email or f"user-{uuid.uuid4().hex[:8]}@example.com"
    user = User(email=email, has_ai_consent=has_ai_consent)
    if is_pro:
        user.pro_expires_at = now + PRO_DURATION
        user.pro_will_renew = True
        user.pro_store = Store.APPLE
    db.session.add(user)
    db.session.flush()
    db.session.add(Identity(provider=IdentityProvider.EMAIL, subject=email, user_id=user.id))
    db.session.add_all(
        QuotaUsage(user_id=user.id, date=now.date(), type=quota_type, used=used, attempted=used)
        for quota_type, used in (usage or {}).items()
    )
    return user
