"""The operator's `flask` commands."""

import json
import uuid
from datetime import timedelta

import click
from apiflask import APIBlueprint
from sqlalchemy import select

from octavo.accounts.emails import normalize_email
from octavo.accounts.models import IdentityProvider, User
from octavo.accounts.service import find_user
from octavo.database import db, get_utc_now
from octavo.media.models import MediaItem
from octavo.privacy.deletion import purge_user, request_deletion
from octavo.privacy.models import Report, ReportTargetType
from octavo.privacy.orphans import delete_orphaned_files
from octavo.revisions import find_owned_row

blueprint = APIBlueprint("commands", __name__, cli_group=None, enable_openapi=False)


def _resolve_account(account: str) -> User:
    try:
        if "@" in account:
            user = find_user(IdentityProvider.EMAIL, normalize_email(account))
        else:
            user = db.session.get(User, uuid.UUID(account))
    except ValueError as error:
        raise click.BadParameter(f"{account} is not a user ID or an email address") from error
    if user is None or user.deletion_requested_at is not None:
        raise click.ClickException(f"Account {account} was not found")
    return user


def _find_media_url(report: Report) -> str | None:
    if report.target_type is not ReportTargetType.MEDIA:
        return None
    item = find_owned_row(MediaItem, report.user_id, report.target_id)
    return item.remote_url if item else None


@blueprint.cli.command("list-reports")
@click.option("--days", "day_count", type=click.IntRange(1, 3650), default=7, show_default=True)
def list_reports(day_count: int) -> None:
    """Print the recent reports as JSON lines, newest first."""
    start_time = get_utc_now() - timedelta(days=day_count)
    query = select(Report).where(Report.created_at >= start_time).order_by(Report.created_at.desc())
    for report in db.session.scalars(query).all():
        fields = {
            "createdAt": report.created_at.isoformat(timespec="seconds"),
            "userId": str(report.user_id),
            "targetType": report.target_type,
            "targetId": str(report.target_id),
            "reason": report.reason,
            "comment": report.comment,
            "content": report.content,
            "mediaUrl": _find_media_url(report),
        }
        # JSON escapes the terminal control characters that users' text can contain.
        click.echo(json.dumps(fields, ensure_ascii=False))


@blueprint.cli.command("suspend-account")
@click.argument("account")
@click.option("--undo", "is_undo", is_flag=True, help="Lift the suspension.")
def suspend_account(account: str, is_undo: bool) -> None:
    """Refuse all requests and sign-ins of ACCOUNT, a user ID or an email address."""
    user = _resolve_account(account)
    user.suspended_at = None if is_undo else get_utc_now()
    db.session.commit()
    click.echo(f"User {user.id} is {'active' if is_undo else 'suspended'}")


@blueprint.cli.command("delete-account")
@click.argument("account")
@click.confirmation_option(prompt="Delete this account and all its data?")
def delete_account(account: str) -> None:
    """Delete ACCOUNT, a user ID or an email address, for a request that arrived by mail."""
    user_id = _resolve_account(account).id
    request_deletion(user_id)
    purge_user(user_id)
    click.echo(f"Deleted user {user_id}")


@blueprint.cli.command("delete-orphaned-files")
def sweep_all_orphaned_files() -> None:
    """Delete every stored file that no row owns. The scheduler does this gradually."""
    click.echo(f"Deleted {delete_orphaned_files()} files")
