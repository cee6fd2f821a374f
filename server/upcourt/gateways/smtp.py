import asyncio
import smtplib
import ssl
from email.message import EmailMessage

from pydantic import SecretStr
from pydantic_settings import BaseSettings

from upcourt.gateways.mail import Email

TIMEOUT_SECONDS = 20


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str


class SmtpMailGateway:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, email: Email) -> None:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message.set_content(email.text)
        message.add_alternative(email.html, subtype="html")
        await asyncio.to_thread(self._transmit_message, message)

    def _transmit_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=TIMEOUT_SECONDS) as smtp:
            smtp.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)
