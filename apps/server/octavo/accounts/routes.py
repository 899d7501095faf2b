from http import HTTPStatus

from apiflask import APIBlueprint, EmptySchema
from flask_limiter.util import get_remote_address

from octavo.accounts.auth import auth, get_current_session, get_current_user
from octavo.accounts.email_sign_in import redeem_code, send_code
from octavo.accounts.federated_sign_in import authenticate_with_apple, authenticate_with_google
from octavo.accounts.schemas import (
    AppleSignInRequest,
    GoogleSignInRequest,
    SignInCodeRequest,
    SignInResponse,
    UpdateUserRequest,
    UserSchema,
    VerifyCodeRequest,
)
from octavo.accounts.service import complete_sign_in, update_preferences
from octavo.accounts.sessions import revoke_session
from octavo.database import db
from octavo.rate_limits import enforce_rate_limit
from octavo.services import get_settings

blueprint = APIBlueprint("accounts", __name__)


def _limit_client(scope: str) -> None:
    enforce_rate_limit(get_settings().sign_in_client_rate_limit, scope, get_remote_address())


@blueprint.post("/auth/code")
@blueprint.input(SignInCodeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=HTTPStatus.ACCEPTED)
def request_sign_in_code(body: SignInCodeRequest) -> str:
    """Mail a sign-in code. The response does not reveal whether the account exists."""
    _limit_client("request-code")
    send_code(body.email, body.locale)
    return ""


@blueprint.post("/auth/verify")
@blueprint.input(VerifyCodeRequest, arg_name="body")
@blueprint.output(SignInResponse)
def verify_sign_in_code(body: VerifyCodeRequest) -> SignInResponse:
    """Exchange a sign-in code for a session token, creating the account if needed."""
    _limit_client("sign-in")
    return complete_sign_in(redeem_code(body.email, body.code))


@blueprint.post("/auth/apple")
@blueprint.input(AppleSignInRequest, arg_name="body")
@blueprint.output(SignInResponse)
def sign_in_with_apple(body: AppleSignInRequest) -> SignInResponse:
    """Exchange an Apple identity token and its raw nonce for a session token."""
    _limit_client("sign-in")
    return complete_sign_in(authenticate_with_apple(body))


@blueprint.post("/auth/google")
@blueprint.input(GoogleSignInRequest, arg_name="body")
@blueprint.output(SignInResponse)
def sign_in_with_google(body: GoogleSignInRequest) -> SignInResponse:
    """Exchange a Google identity token for a session token."""
    _limit_client("sign-in")
    return complete_sign_in(authenticate_with_google(body))


@blueprint.post("/auth/sign-out")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, status_code=HTTPStatus.NO_CONTENT)
def sign_out() -> str:
    """Revoke the request's token."""
    revoke_session(get_current_session().id)
    db.session.commit()
    return ""


@blueprint.patch("/me")
@blueprint.auth_required(auth)
@blueprint.input(UpdateUserRequest, arg_name="body")
@blueprint.output(UserSchema)
def update_user(body: UpdateUserRequest) -> UserSchema:
    """Change the fields that the request names."""
    user = get_current_user()
    update_preferences(user, body)
    return UserSchema.model_validate(user)
