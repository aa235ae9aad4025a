import pytest
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPAuthenticationError, SMTPException

from mezanino.notifications.smtp import SmtpEmailSender, SmtpSettings
from tests.support.smtp import SmtpServer


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"office", b"smtp-password"), handled=False)


@pytest.fixture
async def smtp_server():
    server = SmtpServer(authenticator=authenticate_client, auth_require_tls=False)
    await server.start()
    yield server
    await server.stop()


async def send_email(smtp_server, *, subject="Convite", body="Olá", **settings):
    defaults = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_security": "none",
        "smtp_from": "Recepção <office@example.com>",
    }
    sender = SmtpEmailSender(SmtpSettings(**defaults | settings))
    await sender.send("ana@example.com", subject, body)


async def test_message_arrives_with_accents_and_a_long_link_intact(smtp_server):
    body = f"Olá, João.\nhttps://example.com/auth/reset?token={'a' * 100}"

    await send_email(smtp_server, subject="Redefinição de senha", body=body)

    (message,) = smtp_server.messages
    assert message["Envelope-To"] == "ana@example.com"
    assert message["From"] == "Recepção <office@example.com>"
    assert message["Subject"] == "Redefinição de senha"
    assert message.get_content().splitlines() == body.splitlines()


async def test_line_break_in_the_subject_adds_no_recipient(smtp_server):
    await send_email(smtp_server, subject="Convite\r\nBcc: other@example.com")

    assert [message["Envelope-To"] for message in smtp_server.messages] == ["ana@example.com"]


async def test_correct_credentials_are_accepted(smtp_server):
    await send_email(smtp_server, smtp_username="office", smtp_password="smtp-password")

    assert len(smtp_server.messages) == 1


async def test_wrong_password_raises(smtp_server):
    with pytest.raises(SMTPAuthenticationError):
        await send_email(smtp_server, smtp_username="office", smtp_password="wrong")


async def test_starttls_never_falls_back_to_plain_text(smtp_server):
    with pytest.raises(SMTPException, match="STARTTLS"):
        await send_email(smtp_server, smtp_security="starttls")

    assert smtp_server.messages == []
