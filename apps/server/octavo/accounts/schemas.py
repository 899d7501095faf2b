import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator

from octavo.accounts.emails import normalize_email
from octavo.accounts.models import Store
from octavo.localization import DEFAULT_LOCALE, Locale
from octavo.schemas import ApiModel, TextLimits

Email = Annotated[str, TextLimits(max_length=254), AfterValidator(normalize_email)]
IdentityToken = Annotated[str, TextLimits(max_length=8192)]


class SubscriptionSchema(ApiModel):
    store: Store
    expires_at: datetime
    will_renew: bool


class UserSchema(ApiModel):
    id: uuid.UUID
    revision: int
    email: str | None
    locale: str
    has_ai_consent: bool
    personal_instructions: str
    is_pro: bool
    subscription: SubscriptionSchema | None
    created_at: datetime
    deletion_requested_at: datetime | None


class SignInCodeRequest(ApiModel):
    email: Email
    locale: Locale = DEFAULT_LOCALE


class VerifyCodeRequest(ApiModel):
    email: Email
    code: Annotated[str, TextLimits(max_length=64)]


class GoogleSignInRequest(ApiModel):
    identity_token: IdentityToken
    locale: Locale = DEFAULT_LOCALE


class AppleSignInRequest(ApiModel):
    identity_token: IdentityToken
    nonce: Annotated[str, TextLimits(max_length=256)]
    authorization_code: Annotated[str, TextLimits(max_length=1024)] | None = None
    locale: Locale = DEFAULT_LOCALE


class SignInResponse(ApiModel):
    token: str
    user: UserSchema


class UpdateUserRequest(ApiModel):
    locale: Locale | None = None
    has_ai_consent: bool | None = None
    personal_instructions: Annotated[str, TextLimits(min_length=0, max_length=1500)] | None = None
