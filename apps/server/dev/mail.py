"""Delivers mail to the stand-in server's inbox."""

import requests

from octavo.mail import MailError

TIMEOUT_SECONDS = 5


class InboxMailer:
    def __init__(self, stand_in_url: str) -> None:
        self._inbox_url = f"{stand_in_url}/mail"

    def send_mail(self, recipient: str, subject: str, text: str) -> None:
        message = {"recipient": recipient, "subject": subject, "text": text}
        try:
            requests.post(self._inbox_url, json=message, timeout=TIMEOUT_SECONDS).raise_for_status()
        except requests.RequestException as error:
            raise MailError(f"the inbox at {self._inbox_url} is unavailable") from error
