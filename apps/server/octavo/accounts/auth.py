"""Bearer authentication for views: decorate one with `@blueprint.auth_required(auth)`."""

from typing import cast

from apiflask import HTTPTokenAuth

from octavo.accounts.models import AuthSession, User
from octavo.accounts.sessions import find_session
from octavo.errors import ApiError, ErrorCode

auth = HTTPTokenAuth(scheme="Bearer")
auth.verify_token(find_session)


def get_current_session() -> AuthSession:
    return cast(AuthSession, auth.current_user)


def get_current_user() -> User:
    return get_current_session().user


def require_ai_consent(user: User) -> None:
    if not user.has_ai_consent:
        raise ApiError(ErrorCode.CONSENT_REQUIRED)
