"""Sends through a loopback SMTP server that requires encryption and a login."""

import ssl

import pytest
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPAuthenticationError, SMTPException

from mezanino.notifications.smtp import SmtpEmailSender, SmtpSettings
from system_tests.support.commands import run_command
from tests.support.smtp import SmtpServer


@pytest.fixture(params=["starttls", "tls"])
def security(request):
    return request.param


@pytest.fixture
def certified_name():
    return "IP:127.0.0.1"


@pytest.fixture
async def tls_context(certified_name, tmp_path, monkeypatch):
    """Holds a self-signed certificate, which this process trusts through SSL_CERT_FILE."""
    certificate_path, key_path = tmp_path / "certificate.pem", tmp_path / "key.pem"
    await run_command(
        *("openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=Test"),
        *("-addext", f"subjectAltName={certified_name}"),
        *("-out", certificate_path, "-keyout", key_path),
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    return context


@pytest.fixture
def received_logins():
    return []


@pytest.fixture
async def smtp_server(security, tls_context, received_logins):
    def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
        received_logins.append(credentials.login)
        return AuthResult(success=credentials.password == b"smtp-password", handled=False)

    options_by_security = {
        "starttls": {"tls_context": tls_context, "require_starttls": True},
        # aiosmtpd counts only STARTTLS as encryption.
        "tls": {"implicit_tls_context": tls_context, "auth_require_tls": False},
    }
    server = SmtpServer(authenticator=authenticate_client, **options_by_security[security])
    await server.start()
    yield server
    await server.stop()


async def send_email(smtp_server, security, *, password="smtp-password"):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.port,
        smtp_security=security,
        smtp_username="office",
        smtp_password=password,
        smtp_from="office@example.com",
    )
    await SmtpEmailSender(settings).send("ana@example.com", "Convite", "Olá")


async def test_message_arrives_after_a_login(smtp_server, security, received_logins):
    await send_email(smtp_server, security)

    assert received_logins == [b"office"]
    assert [message["Envelope-To"] for message in smtp_server.messages] == ["ana@example.com"]


async def test_wrong_password_raises(smtp_server, security):
    with pytest.raises(SMTPAuthenticationError):
        await send_email(smtp_server, security, password="wrong")


async def test_untrusted_certificate_is_refused_before_the_login(
    smtp_server, security, received_logins, monkeypatch
):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises((SMTPException, ssl.SSLError), match=r"self.signed certificate"):
        await send_email(smtp_server, security)

    assert (received_logins, smtp_server.messages) == ([], [])


@pytest.mark.parametrize("certified_name", ["DNS:smtp.example.com"])
async def test_certificate_of_another_host_is_refused_before_the_login(
    smtp_server, security, received_logins
):
    with pytest.raises((SMTPException, ssl.SSLError), match="IP address mismatch"):
        await send_email(smtp_server, security)

    assert (received_logins, smtp_server.messages) == ([], [])
