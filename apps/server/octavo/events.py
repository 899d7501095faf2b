"""Socket.IO events that tell a user's devices to sync."""

import logging
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from octavo.accounts.models import AuthSession, User
from octavo.database import db
from octavo.settings import Settings

CHANGE_EVENT = "changed"

logger = logging.getLogger(__name__)


def publish_change(user_id: UUID) -> None:
    """Notify the user's connected devices. Call it after commit.

    Each event is addressed to the sessions that are valid now, so a revocation needs no message
    of its own, which Redis could lose. Delivery is best effort, because the app also polls: a
    failure is logged, not raised.
    """
    try:
        rooms = _list_session_rooms(user_id)
    except SQLAlchemyError:
        logger.warning("The change of user_id=%s was not published", user_id)
        return
    # Socket.IO sends an event with an empty list of rooms to every connection.
    if rooms:
        current_app.extensions["socketio"].emit(CHANGE_EVENT, to=rooms)


def get_session_room(session_id: UUID) -> str:
    return f"sessions:{session_id}"


def _list_session_rooms(user_id: UUID) -> list[str]:
    query = select(AuthSession.id).join(User).where(User.id == user_id, User.suspended_at.is_(None))
    # Not through `db.session`, which would hold the connection until its next commit.
    with db.engine.connect() as connection:
        return [get_session_room(session_id) for session_id in connection.scalars(query)]


def init_events(app: Flask, settings: Settings) -> SocketIO:
    return SocketIO(
        app,
        async_mode="threading",
        transports=["websocket"],
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}socketio",
        # A connection is authorized by its bearer token and never by a cookie.
        cors_allowed_origins="*",
        manage_session=False,
    )
