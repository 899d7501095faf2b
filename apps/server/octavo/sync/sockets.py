"""Authorizes Socket.IO connections."""

from flask_socketio import join_room

from octavo.accounts.sessions import find_session
from octavo.errors import ApiError
from octavo.events import get_session_room


def authorize_connection(credentials: object = None) -> bool:
    """Subscribe a connection with `auth: {token}` to its session's events, and refuse any other."""
    token = credentials.get("token") if isinstance(credentials, dict) else None
    if not isinstance(token, str):
        return False
    try:
        session = find_session(token)
    except ApiError:
        return False
    if session is None:
        return False
    join_room(get_session_room(session.id))
    return True
