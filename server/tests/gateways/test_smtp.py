import socket
from dataclasses import replace
from email import message_from_bytes, policy

import pytest

from tests.support.processes import HOST
from tests.support.smtp_server import (
    PASSWORD,
    USERNAME,
    RecordingHandler,
    run_smtp_server,
    write_certificate,
)
from upcourt.gateways.errors import PermanentSendError, TemporarySendError
from upcourt.gateways.mail import Email
from upcourt.gateways.smtp import SmtpMailGateway, SmtpSettings

EMAIL = Email(
    recipient="sam@example.com",
    subject="Are you in? · Pádel 🎾",
    text="You’re invited.",
    html="<p>You’re invited.</p>",
    unsubscribe_url="https://example.com/unsubscribe/" + "a" * 97,
)


@pytest.fixture
def pem_file(tmp_path, monkeypatch):
    """The server's certificate, which the gateway trusts."""
    pem_file = tmp_path / "server.pem"
    write_certificate(pem_file)
    monkeypatch.setenv("SSL_CERT_FILE", str(pem_file))
    return pem_file


@pytest.fixture
def handler():
    return RecordingHandler()


async def send_email(port, email=EMAIL, **overrides):
    settings = SmtpSettings(
        smtp_host=HOST, smtp_port=port, mail_from="Upcourt <mail@example.com>", **overrides
    )
    await SmtpMailGateway(settings).send(email)


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
async def test_message_arrives_with_text_and_html(handler, pem_file, security):
    async with run_smtp_server(handler, security, pem_file) as port:
        await send_email(port, smtp_security=security)

    message = message_from_bytes(handler.messages[0], policy=policy.default)
    assert (message["To"], message["Subject"]) == (EMAIL.recipient, EMAIL.subject)
    assert [part.get_content().strip() for part in message.iter_parts()] == [EMAIL.text, EMAIL.html]


async def test_long_unsubscribe_url_stays_intact(handler, pem_file):
    async with run_smtp_server(handler, "starttls", pem_file) as port:
        await send_email(port)

    lines = handler.messages[0].decode().splitlines()
    assert f"List-Unsubscribe: <{EMAIL.unsubscribe_url}>" in lines
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in lines


async def test_encoded_word_in_subject_stays_text(handler, pem_file):
    email = replace(EMAIL, subject="Cup =?utf-8?q?a=0AX-Extra:_1?=")

    async with run_smtp_server(handler, "starttls", pem_file) as port:
        await send_email(port, email)

    message = message_from_bytes(handler.messages[0], policy=policy.default)
    assert message["Subject"] == email.subject


async def test_international_domain_needs_no_smtputf8(handler, pem_file):
    async with run_smtp_server(handler, "starttls", pem_file) as port:
        await send_email(port, replace(EMAIL, recipient="jonas@müller.example.com"))

    message = message_from_bytes(handler.messages[0], policy=policy.default)
    assert message["To"] == "jonas@xn--mller-kva.example.com"


async def test_correct_login_is_accepted(handler, pem_file):
    async with run_smtp_server(handler, "starttls", pem_file) as port:
        await send_email(port, smtp_username=USERNAME, smtp_password=PASSWORD)

    assert len(handler.messages) == 1


async def test_refused_login_is_temporary(handler, pem_file):
    async with run_smtp_server(handler, "starttls", pem_file) as port:
        with pytest.raises(TemporarySendError, match="SMTPAuthenticationError"):
            await send_email(port, smtp_username=USERNAME, smtp_password="wrong")


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_untrusted_certificate_is_refused(handler, pem_file, monkeypatch, security):
    monkeypatch.delenv("SSL_CERT_FILE")

    async with run_smtp_server(handler, security, pem_file) as port:
        with pytest.raises(TemporarySendError, match="CERTIFICATE_VERIFY_FAILED"):
            await send_email(port, smtp_security=security)


async def test_certificate_of_other_host_is_refused(handler, pem_file):
    write_certificate(pem_file, certified_address="127.0.0.2")

    async with run_smtp_server(handler, "starttls", pem_file) as port:
        with pytest.raises(TemporarySendError, match="mismatch"):
            await send_email(port)


async def test_server_without_starttls_is_refused_by_default(handler, pem_file):
    async with run_smtp_server(handler, "none", pem_file) as port:
        with pytest.raises(TemporarySendError, match="STARTTLS"):
            await send_email(port)


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("451 Try later", TemporarySendError), ("550 Refused", PermanentSendError)],
)
async def test_reply_code_decides_retry(pem_file, reply_name, reply, expected_error):
    handler = RecordingHandler(**{reply_name: reply})

    async with run_smtp_server(handler, "starttls", pem_file) as port:
        with pytest.raises(expected_error):
            await send_email(port)


async def test_unresponsive_server_times_out():
    with (
        socket.create_server((HOST, 0)) as listener,
        pytest.raises(TemporarySendError, match="timed out"),
    ):
        await send_email(listener.getsockname()[1], smtp_timeout_seconds=0.05)
