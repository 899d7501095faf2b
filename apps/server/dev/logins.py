"""Test logins. Only the development entry point registers these routes."""

import hashlib
from typing import Literal

from apiflask import APIBlueprint

from dev.accounts import create_user
from dev.identity import sign_identity_token
from dev.seed.runner import seed_account
from octavo.accounts.models import IdentityProvider
from octavo.accounts.schemas import SignInResponse
from octavo.accounts.service import complete_sign_in, find_user
from octavo.integrations.identity_tokens import APPLE_ISSUER, GOOGLE_ISSUERS
from octavo.quota.models import QuotaType
from octavo.schemas import ApiModel

blueprint = APIBlueprint("dev_logins", __name__, url_prefix="/dev", enable_openapi=False)


class LoginRequest(ApiModel):
    account: Literal["free", "pro"]


class AccountRequest(ApiModel):
    is_pro: bool = False
    has_ai_consent: bool = True
    is_seeded: bool = False
    usage: dict[QuotaType, int] | None = None


class IdentityTokenRequest(ApiModel):
    provider: Literal["apple", "google"]
    nonce: str = ""
    # Selects another user than the provider's default one.
    email: str | None = None


@blueprint.post("/login")
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(SignInResponse)
def log_in(body: LoginRequest) -> SignInResponse:
    """Sign in to the empty free account or the seeded Pro account, creating it on first use."""
    email, is_pro = f"{body.account}@example.com", body.account == "pro"
    user = find_user(IdentityProvider.EMAIL, email)
    if user is None:
        user = create_user(email=email, is_pro=is_pro, has_ai_consent=is_pro)
        if is_pro:
            seed_account(user)
    return complete_sign_in(user)


@blueprint.post("/accounts")
@blueprint.input(AccountRequest, arg_name="body")
@blueprint.output(SignInResponse)
def create_account(body: AccountRequest) -> SignInResponse:
    """Sign in to a new account."""
    user = create_user(is_pro=body.is_pro, has_ai_consent=body.has_ai_consent, usage=body.usage)
    if body.is_seeded:
        seed_account(user)
    return complete_sign_in(user)


@blueprint.post("/identity-token")
@blueprint.input(IdentityTokenRequest, arg_name="body")
def create_identity_token(body: IdentityTokenRequest) -> dict[str, str]:
    """Sign a token like the provider's, for `POST /auth/apple` or `POST /auth/google`."""
    email = body.email or f"{body.provider}@example.com"
    if body.provider == "apple":
        claims = {"iss": APPLE_ISSUER, "nonce": hashlib.sha256(body.nonce.encode()).hexdigest()}
    else:
        claims = {"iss": GOOGLE_ISSUERS[0], "hd": email.rpartition("@")[2]}
    token = sign_identity_token({**claims, "sub": email, "email": email, "email_verified": True})
    return {"identityToken": token}
