import json
from contextlib import ExitStack, closing

import pytest
import websocket

from octavo.events import publish_change
from tests.support.servers import serve_app

# Engine.IO "message" followed by a Socket.IO packet type.
CONNECT_PACKET = "40"
CONNECT_ERROR_PACKET = "44"
CHANGE_PACKET = '42["changed"]'


@pytest.fixture
def connect(app):
    """Opens a socket, and returns it with the type of the server's answer to the credentials."""
    with serve_app(app) as url, ExitStack() as stack:

        def open_socket(credentials):
            socket_url = f"{url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
            socket = websocket.create_connection(socket_url, timeout=15)
            stack.enter_context(closing(socket))
            socket.recv()
            socket.send(CONNECT_PACKET + json.dumps(credentials))
            return socket, socket.recv()[:2]

        yield open_socket


def test_event_reaches_only_its_owner(app, account, create_account, connect):
    other_account = create_account()
    owner_socket, _ = connect({"token": account.token})
    other_socket, _ = connect({"token": other_account.token})

    with app.app_context():
        publish_change(account.id)
        app.extensions["socketio"].emit("marker", to=str(other_account.id))

    assert owner_socket.recv() == CHANGE_PACKET
    assert other_socket.recv() == '42["marker"]'


@pytest.mark.parametrize("credentials", [{}, {"token": 1}, {"token": "a.b.c"}, {"token": "\ud800"}])
def test_connection_without_a_valid_token_is_refused(connect, credentials):
    assert connect(credentials)[1] == CONNECT_ERROR_PACKET


def test_connection_with_a_revoked_token_is_refused(account, connect):
    account.client.post("/auth/sign-out")

    assert connect({"token": account.token})[1] == CONNECT_ERROR_PACKET
