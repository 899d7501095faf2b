"""Socket.IO events that tell a user's devices to sync."""

from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO

from octavo.settings import Settings

CHANGE_EVENT = "changed"


def publish_change(user_id: UUID) -> None:
    """Notify the user's connected devices. Call it after commit.

    Delivery is best effort, because the app also polls: a Redis failure is logged, not raised.
    """
    current_app.extensions["socketio"].emit(CHANGE_EVENT, to=str(user_id))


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
