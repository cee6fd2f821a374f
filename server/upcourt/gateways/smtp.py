import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from email import policy
from email.header import Header
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal

from email_validator import validate_email
from pydantic import SecretStr
from pydantic_settings import BaseSettings

from upcourt.gateways.errors import PermanentSendError, TemporarySendError
from upcourt.gateways.mail import Email

MAX_CONNECTIONS = 8
# Sends raw headers unchanged. Refolding would break a long List-Unsubscribe URL into encoded words.
MESSAGE_POLICY = policy.SMTP.clone(refold_source="none")


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    # "tls" is implicit TLS, usually on port 465. "none" is for a relay on the same host.
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_timeout_seconds: float = 20
    mail_from: str


class SmtpMailGateway:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib's own default verifies neither the certificate nor the host name.
        self._tls_context = ssl.create_default_context()
        # A stalled server must not occupy the default executor, in which requests hash passwords.
        self._executor = ThreadPoolExecutor(MAX_CONNECTIONS, thread_name_prefix="smtp")

    async def send(self, email: Email) -> None:
        loop = asyncio.get_running_loop()
        try:
            await loop.run_in_executor(self._executor, self._transmit_email, email)
        except smtplib.SMTPRecipientsRefused as error:
            [(reply_code, _)] = error.recipients.values()
            raise _classify_refusal(reply_code) from error
        except smtplib.SMTPDataError as error:
            raise _classify_refusal(error.smtp_code) from error
        except OSError as error:
            # Includes a refused login or sender: the mail waits until the settings are corrected.
            raise TemporarySendError(f"SMTP session failed: {error!r}") from error

    def _transmit_email(self, email: Email) -> None:
        settings = self._settings
        with closing(self._open_connection()) as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=self._tls_context)
            if settings.smtp_username:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(_build_message(email, settings.mail_from))
            # The message is accepted by now, and a retry would duplicate it.
            with suppress(OSError):
                smtp.quit()

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        timeout = self._settings.smtp_timeout_seconds
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)


def _build_message(email: Email, sender: str) -> EmailMessage:
    message = EmailMessage(MESSAGE_POLICY)
    message.set_content(email.text, cte="quoted-printable")
    message.add_alternative(email.html, subtype="html", cte="quoted-printable")
    message["From"] = sender
    message["To"] = _encode_address(email.recipient)
    # An assignment would decode any encoded word in users' text, line breaks included.
    message.set_raw("Subject", Header(email.subject, "utf-8", header_name="Subject").encode())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    if email.unsubscribe_url:
        message.set_raw("List-Unsubscribe", f"<{email.unsubscribe_url}>")
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message


def _encode_address(address: str) -> str:
    """Convert an international domain to Punycode, because many servers lack SMTPUTF8."""
    return validate_email(address, check_deliverability=False).ascii_email or address


def _classify_refusal(reply_code: int) -> Exception:
    # The reply's text is left out, because it often repeats the recipient's address.
    description = f"SMTP server refused the message with reply code {reply_code}"
    return PermanentSendError(description) if reply_code >= 500 else TemporarySendError(description)
