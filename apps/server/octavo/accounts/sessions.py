"""Session tokens: signed JWTs that name a row, so that they can be revoked."""

import uuid

from flask import g
from sqlalchemy import bindparam, delete, select

from octavo.accounts.models import AuthSession, User
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.signing import TokenClaims, read_token, sign_token

_TOKEN_PURPOSE = "session token"
# Built once: building a statement costs more CPU than running it, and every request runs this one.
_SELECT_SESSION = select(AuthSession).where(AuthSession.id == bindparam("session_id"))


def _require_not_suspended(user: User) -> None:
    if user.suspended_at is not None:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED)


def _require_not_deleted(user_id: uuid.UUID) -> None:
    """Tell the other devices of a deleted account, so that they clear their cached data."""
    user = db.session.get(User, user_id)
    if user is None or user.deletion_requested_at is not None:
        raise ApiError(ErrorCode.UNAUTHORIZED, details={"isAccountDeleted": True})


def create_session_token(user: User) -> str:
    """Add a session to the open transaction and return its token."""
    _require_not_suspended(user)
    session = AuthSession(id=uuid.uuid4(), user_id=user.id)
    db.session.add(session)
    return sign_token(_TOKEN_PURPOSE, {"jti": str(session.id), "sub": str(user.id)})


def read_session_claims(token: str) -> TokenClaims | None:
    """Verify only the signature, without a query: the session may have been revoked."""
    # The rate limiter and the authentication of one request share the result.
    claims_by_token = g.setdefault("session_claims_by_token", {})
    if token not in claims_by_token:
        claims_by_token[token] = read_token(_TOKEN_PURPOSE, token)
    return claims_by_token[token]


def find_session(token: str) -> AuthSession | None:
    claims = read_session_claims(token)
    if not claims:
        return None
    session = find_active_session(uuid.UUID(claims["jti"]))
    if session is None:
        _require_not_deleted(uuid.UUID(claims["sub"]))
    return session


def find_active_session(session_id: uuid.UUID) -> AuthSession | None:
    """Load the session with its user in one query. Raises 403 for a suspended account."""
    session = db.session.scalar(_SELECT_SESSION, {"session_id": session_id})
    if session is None or session.user.deletion_requested_at is not None:
        return None
    _require_not_suspended(session.user)
    return session


def revoke_session(session_id: uuid.UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def revoke_all_sessions(user_id: uuid.UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
