import http.client
import socket
from contextlib import contextmanager

import pytest

from octavo.providers.coalescing import CoalescingResponse

HEADERS = b"HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n"
CHUNKS = b"3\r\nabc\r\nA;name=value\r\n0\r\n\r\n12345\r\n"
EXPECTED_BODY = b"abc0\r\n\r\n12345"


@contextmanager
def open_response(body):
    """Yield the response of a server that sent `body` and closed the connection."""
    client_socket, server_socket = socket.socketpair()
    with server_socket:
        server_socket.sendall(HEADERS + body)
    with client_socket, CoalescingResponse(client_socket) as response:
        response.begin()
        yield response


@pytest.mark.parametrize("ending", [b"0\r\n\r\n", b"0\r\nTrailer: value\r\n\r\n"])
@pytest.mark.parametrize("read_size", [1, 2, 3, 7, 1000])
def test_body_is_decoded_for_any_split(read_size, ending):
    with open_response(CHUNKS + ending) as response:
        assert b"".join(iter(lambda: response.read1(read_size), b"")) == EXPECTED_BODY


@pytest.mark.parametrize("ending", [b"", b"not a size\r\n"])
def test_data_is_returned_before_broken_ending_is_reported(ending):
    with open_response(CHUNKS + ending) as response:
        assert response.read1(1000) == EXPECTED_BODY
        with pytest.raises(http.client.IncompleteRead):
            response.read1(1000)
