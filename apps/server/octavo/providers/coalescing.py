"""An HTTP response whose `read1` returns everything that has arrived.

The standard method returns one HTTP chunk, which is one token, and cannot tell its caller whether
the next call would block. A relay that sends tokens in batches needs all of them from one call.
"""

import http.client
import re
import select
import socket
from collections.abc import Callable
from contextlib import suppress

# The terminator of the previous chunk, the hexadecimal size and any extensions (RFC 9112, 7.1).
CHUNK_HEADER_PATTERN = re.compile(rb"(?:\r\n)?([0-9a-fA-F]{1,16})(?:[; \t][^\r\n]*)?\r\n")
MAX_FRAMING_BYTES = 16 * 1024


class CoalescingResponse(http.client.HTTPResponse):
    """Read its body with either `read1` or `read`, never both."""

    def __init__(
        self,
        sock: socket.socket,
        debuglevel: int = 0,
        method: str | None = None,
        url: str | None = None,
    ) -> None:
        super().__init__(sock, debuglevel, method, url)
        self._poller = select.poll()
        self._poller.register(sock, select.POLLIN)
        self._undecoded_data = b""
        self._remaining_chunk_bytes = 0

    def read1(self, n: int = -1) -> bytes:
        if not self.chunked:
            return self._receive_available(super().read1, n)
        data = b""
        while not data and not self.isclosed():
            received_data = self._receive_available(self.fp.read1, n)
            if not received_data or len(self._undecoded_data) > MAX_FRAMING_BYTES:
                raise http.client.IncompleteRead(b"")
            data = self._decode_chunks(self._undecoded_data + received_data)
        return data

    def _receive_available(self, read: Callable[[int], bytes], max_bytes: int) -> bytes:
        data = part = read(max_bytes)
        # A connection failure must not discard `data`; the next call reports it.
        with suppress(OSError):
            # A read can leave data on the socket: TLS delivers one record at a time.
            while part and len(data) < max_bytes and self._is_readable():
                part = read(max_bytes - len(data))
                data += part
        return data

    def _is_readable(self) -> bool:
        return not self.isclosed() and bool(self._poller.poll(0))

    def _decode_chunks(self, data: bytes) -> bytes:
        parts, index, remaining_bytes = [], 0, self._remaining_chunk_bytes
        while True:
            parts.append(part := data[index : index + remaining_bytes])
            index += len(part)
            remaining_bytes -= len(part)
            header = CHUNK_HEADER_PATTERN.match(data, index)
            if header is None:
                break
            remaining_bytes = int(header[1], 16)
            if remaining_bytes == 0:
                # The body ends with the empty line after the last chunk's trailers.
                if data.endswith(b"\r\n\r\n"):
                    self.close()
                break
            index = header.end()
        self._undecoded_data, self._remaining_chunk_bytes = data[index:], remaining_bytes
        return b"".join(parts)
