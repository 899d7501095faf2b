"""Sign-in with an Apple or Google identity token."""

import hashlib
import logging

from octavo.accounts.emails import normalize_email
from octavo.accounts.models import AppleRefreshToken, IdentityProvider, User
from octavo.accounts.schemas import AppleSignInRequest, GoogleSignInRequest
from octavo.accounts.service import find_or_create_user
from octavo.database import db
from octavo.errors import ApiError, ErrorCode
from octavo.integrations.errors import IntegrationUnavailableError, VerificationError
from octavo.integrations.identity_tokens import Claims, IdentityTokenVerifier
from octavo.services import get_services
from octavo.signing import encrypt_text

logger = logging.getLogger(__name__)


def _verify_token(verifier: IdentityTokenVerifier | None, token: str) -> Claims:
    if verifier is None:
        raise ApiError(ErrorCode.CAPABILITY_UNAVAILABLE, "this sign-in provider is not configured")
    try:
        return verifier.verify_token(token)
    except VerificationError as error:
        raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, str(error)) from error


def _resolve_user(
    provider: IdentityProvider, claims: Claims, *, is_email_trusted: bool, locale: str
) -> User:
    try:
        email = normalize_email(claims.email)
    except ValueError:
        email = None
    subjects = {provider: claims.sub}
    # An untrusted address neither joins its owner's account nor lets its owner into this one.
    if email and is_email_trusted:
        subjects[IdentityProvider.EMAIL] = email
    return find_or_create_user(subjects, email=email, locale=locale)


def _fetch_apple_refresh_token(client_id: str, authorization_code: str | None) -> str | None:
    apple_tokens = get_services().apple_tokens
    if apple_tokens is None or authorization_code is None:
        return None
    try:
        return apple_tokens.exchange_authorization_code(client_id, authorization_code)
    except (VerificationError, IntegrationUnavailableError) as error:
        # The token only serves revocation, and the identity is already verified.
        logger.warning("Apple authorization code exchange failed: %s", error)
        return None


def authenticate_with_apple(request: AppleSignInRequest) -> User:
    claims = _verify_token(get_services().apple_identity, request.identity_token)
    if claims.nonce != hashlib.sha256(request.nonce.encode()).hexdigest():
        raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, "nonce does not match the token")
    client_id = claims.aud
    refresh_token = _fetch_apple_refresh_token(client_id, request.authorization_code)
    user = _resolve_user(
        IdentityProvider.APPLE,
        claims,
        is_email_trusted=claims.email_verified,
        locale=request.locale,
    )
    if refresh_token:
        db.session.merge(
            AppleRefreshToken(
                user_id=user.id, client_id=client_id, encrypted_token=encrypt_text(refresh_token)
            )
        )
    return user


def authenticate_with_google(request: GoogleSignInRequest) -> User:
    claims = _verify_token(get_services().google_identity, request.identity_token)
    # Google is authoritative only for the mailboxes that it hosts: Gmail and Workspace (`hd`).
    is_hosted = claims.hd is not None or claims.email.lower().endswith("@gmail.com")
    return _resolve_user(
        IdentityProvider.GOOGLE,
        claims,
        is_email_trusted=is_hosted and claims.email_verified,
        locale=request.locale,
    )
