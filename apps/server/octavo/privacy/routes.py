import logging
import uuid
from datetime import timedelta
from http import HTTPStatus

from apiflask import APIBlueprint, EmptySchema
from flask import Response, stream_with_context, url_for
from kombu.exceptions import OperationalError

from octavo.accounts.auth import auth, get_current_session, get_current_user
from octavo.accounts.sessions import find_active_session
from octavo.database import get_utc_now
from octavo.errors import ApiError, ErrorCode
from octavo.privacy.deletion import request_deletion
from octavo.privacy.export import stream_export
from octavo.privacy.reports import store_report
from octavo.privacy.schemas import CreateReportRequest, ExportLink
from octavo.privacy.tasks import purge_account
from octavo.rate_limits import enforce_rate_limit
from octavo.signing import TokenClaims, read_token, sign_token

EXPORT_FILE_NAME = "octavo-export.zip"
EXPORT_LINK_LIFETIME = timedelta(minutes=5)
EXPORT_RATE_LIMIT = "10/hour"
EXPORT_TOKEN_PURPOSE = "export link"
REPORT_RATE_LIMIT = "100/day"

logger = logging.getLogger(__name__)
blueprint = APIBlueprint("privacy", __name__)


@blueprint.delete("/me")
@blueprint.auth_required(auth)
@blueprint.output(EmptySchema, status_code=HTTPStatus.ACCEPTED)
def delete_account() -> str:
    """Revoke every token and schedule the deletion of all the account's data."""
    user_id = get_current_user().id
    request_deletion(user_id)
    try:
        purge_account.delay(str(user_id))
    except OperationalError:
        logger.warning("The queue is unavailable; the sweep will purge user %s", user_id)
    return ""


@blueprint.post("/me/export")
@blueprint.auth_required(auth)
@blueprint.output(ExportLink)
def create_export_link() -> ExportLink:
    """Create a link to a ZIP of the account's data and files."""
    expires_at = get_utc_now() + EXPORT_LINK_LIFETIME
    claims = TokenClaims(jti=str(get_current_session().id), exp=int(expires_at.timestamp()))
    token = sign_token(EXPORT_TOKEN_PURPOSE, claims)
    url = url_for(".download_export", token=token, _external=True)
    return ExportLink(url=url, file_name=EXPORT_FILE_NAME)


@blueprint.get("/exports/<token>")
@blueprint.doc(hide=True)
def download_export(token: str) -> Response:
    claims = read_token(EXPORT_TOKEN_PURPOSE, token)
    session = find_active_session(uuid.UUID(claims["jti"])) if claims else None
    if session is None:
        raise ApiError(ErrorCode.NOT_FOUND, "the export link is invalid or has expired")
    enforce_rate_limit(EXPORT_RATE_LIMIT, "export", str(session.user_id))
    return Response(
        stream_with_context(stream_export(session.user_id)),
        mimetype="application/zip",
        headers={"Content-Disposition": f"attachment; filename={EXPORT_FILE_NAME}"},
    )


@blueprint.post("/reports")
@blueprint.auth_required(auth)
@blueprint.input(CreateReportRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=HTTPStatus.NO_CONTENT)
def create_report(body: CreateReportRequest) -> str:
    """Report an answer or a generated item to the operator."""
    user_id = get_current_user().id
    enforce_rate_limit(REPORT_RATE_LIMIT, "report", str(user_id))
    store_report(user_id, body)
    return ""
