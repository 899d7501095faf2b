"""An SMTP server on loopback that keeps what it receives."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.stack.processes import find_free_port


class Inbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@contextmanager
def serve_smtp(**options):
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port, **options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
