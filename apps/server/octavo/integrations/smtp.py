"""Sends mail through an SMTP server."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Self

from pydantic import BaseModel, SecretStr, model_validator

from octavo.mail import MailError
from octavo.providers.settings import is_loopback_host

TIMEOUT_SECONDS = 10


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str

    @model_validator(mode="after")
    def require_tls(self) -> Self:
        if self.security == "none" and not is_loopback_host(self.host):
            raise ValueError(f"security must be starttls or tls for the remote host {self.host}")
        return self


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send_mail(self, recipient: str, subject: str, text: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(settings.sender)[1].rpartition("@")[2])
        message.set_content(text, cte="quoted-printable")
        try:
            with self._connect() as connection:
                if settings.security == "starttls":
                    connection.starttls(context=self._tls_context)
                if settings.username:
                    connection.login(settings.username, settings.password.get_secret_value())
                connection.send_message(message, to_addrs=[recipient])
        except OSError as error:
            # The server's reply can quote the recipient, which must not reach the log.
            raise MailError(f"SMTP delivery failed: {type(error).__name__}") from None

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)
