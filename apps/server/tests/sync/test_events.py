import json
from contextlib import ExitStack, closing
from dataclasses import replace

import pytest
import websocket

from octavo.accounts.models import User
from octavo.accounts.sessions import create_session_token
from octavo.database import db
from octavo.events import publish_change
from tests.support.accounts import create_signed_in_client
from tests.support.assertions import wait_until
from tests.support.jobs import submit_job
from tests.support.servers import serve_app

# Engine.IO "message" followed by a Socket.IO packet type.
CONNECT_PACKET = "40"
CONNECT_ERROR_PACKET = "44"
CHANGE_PACKET = '42["changed"]'
MARKER_PACKET = '42["marker"]'


@pytest.fixture
def connect(second_app, app):
    """Opens a socket, and returns it with the type of the server's answer to the credentials.

    The socket is served by `second_app`, so the events of `app` reach it only through Redis.
    """
    channel = f"{app.extensions['settings'].redis_key_prefix}socketio"
    with serve_app(second_app) as url, ExitStack() as stack:

        def open_socket(credentials):
            socket_url = f"{url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
            socket = websocket.create_connection(socket_url, timeout=15)
            stack.enter_context(closing(socket))
            socket.recv()
            socket.send(CONNECT_PACKET + json.dumps(credentials))
            wait_until(lambda: app.extensions["redis"].pubsub_numsub(channel)[0][1])
            return socket, socket.recv()[:2]

        yield open_socket


@pytest.fixture
def count_change_events(app):
    """Returns the number of events that each socket receives before a broadcast marker."""

    def count_until_marker(*sockets):
        app.extensions["socketio"].emit("marker")
        return [list(iter(socket.recv, MARKER_PACKET)).count(CHANGE_PACKET) for socket in sockets]

    return count_until_marker


@pytest.fixture
def other_session(app, account):
    with app.app_context():
        token = create_session_token(db.session.get(User, account.id))
        db.session.commit()
    return replace(account, token=token, client=create_signed_in_client(app, token))


def test_event_reaches_only_its_owner(account, pro_account, connect, count_change_events):
    sockets = [connect({"token": user.token})[0] for user in (account, pro_account)]

    submit_job(account)

    assert count_change_events(*sockets) == [1, 0]


def test_sign_out_stops_the_events_of_only_that_device(
    account, other_session, connect, count_change_events
):
    sockets = [connect({"token": device.token})[0] for device in (account, other_session)]

    account.client.post("/auth/sign-out")
    submit_job(other_session)

    assert count_change_events(*sockets) == [0, 1]


def test_job_of_a_user_without_sessions_is_not_broadcast(
    account, pro_account, tasks, connect, count_change_events
):
    socket, _ = connect({"token": pro_account.token})
    submit_job(account)

    account.client.post("/auth/sign-out")
    tasks.run_queued()

    assert count_change_events(socket) == [0]


def test_deleted_account_receives_no_event(app, account, connect, count_change_events):
    socket, _ = connect({"token": account.token})

    account.client.delete("/me")
    with app.app_context():
        publish_change(account.id)

    assert count_change_events(socket) == [0]


def test_suspended_account_receives_no_event(app, account, connect, count_change_events):
    socket, _ = connect({"token": account.token})

    app.test_cli_runner().invoke(args=["suspend-account", str(account.id)])
    with app.app_context():
        publish_change(account.id)

    assert count_change_events(socket) == [0]


@pytest.mark.parametrize("credentials", [{}, {"token": 1}, {"token": "a.b.c"}, {"token": "\ud800"}])
def test_connection_without_a_valid_token_is_refused(connect, credentials):
    assert connect(credentials)[1] == CONNECT_ERROR_PACKET


def test_connection_with_a_revoked_token_is_refused(account, connect):
    account.client.post("/auth/sign-out")

    assert connect({"token": account.token})[1] == CONNECT_ERROR_PACKET
