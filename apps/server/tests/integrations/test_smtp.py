import pytest
from aiosmtpd.smtp import AuthResult

from octavo.integrations.smtp import SmtpMailer, SmtpSettings
from octavo.mail import MailError
from tests.support.smtp import serve_smtp
from tests.support.tls import create_server_context, write_loopback_certificate

RECIPIENT = "name@example.com"
SENDER = "Octavo <codes@example.com>"


def send_mail(inbox, subject="Subject", text="Text", **options):
    settings = SmtpSettings(host="127.0.0.1", port=inbox.port, sender=SENDER, **options)
    SmtpMailer(settings).send_mail(RECIPIENT, subject, text)


@pytest.fixture
def certificate_file(tmp_path):
    return write_loopback_certificate(tmp_path)


@pytest.fixture
def server_context(certificate_file):
    return create_server_context(certificate_file)


@pytest.fixture
def trusted_context(server_context, certificate_file, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_file))
    return server_context


def test_message_arrives_with_non_ascii_text():
    with serve_smtp() as inbox:
        send_mail(inbox, "رمزك 123456", "コード：123456", security="none")

    [message] = inbox.messages
    assert (message["From"], message["To"]) == (SENDER, RECIPIENT)
    assert (message["Subject"], message.get_content().strip()) == ("رمزك 123456", "コード：123456")


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
def test_client_logs_in_after_starttls(trusted_context):
    def authenticate(_server, _session, _envelope, _mechanism, login):
        return AuthResult(success=tuple(login) == (b"user", b"secret"))

    options = {"require_starttls": True, "auth_required": True, "authenticator": authenticate}
    with serve_smtp(tls_context=trusted_context, **options) as inbox:
        send_mail(inbox, username="user", password="secret")

    assert len(inbox.messages) == 1


def test_client_supports_implicit_tls(trusted_context):
    with serve_smtp(ssl_context=trusted_context) as inbox:
        send_mail(inbox, security="tls")

    assert len(inbox.messages) == 1


def test_untrusted_certificate_is_refused(server_context):
    with serve_smtp(tls_context=server_context) as inbox, pytest.raises(MailError, match="Cert"):
        send_mail(inbox)


def test_server_without_starttls_is_refused():
    with serve_smtp() as inbox, pytest.raises(MailError, match="NotSupported"):
        send_mail(inbox)


def test_rejection_does_not_quote_the_recipient():
    with serve_smtp() as inbox:
        inbox.reply = f"550 {RECIPIENT} is unknown"
        with pytest.raises(MailError) as error_info:
            send_mail(inbox, security="none")

    assert RECIPIENT not in str(error_info.value)
