"""The interface for sending mail."""

from typing import Protocol


class MailError(Exception):
    """The mail server could not be reached or did not accept the message."""


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, text: str) -> None:
        """Send a plain-text message, or raise `MailError`."""
