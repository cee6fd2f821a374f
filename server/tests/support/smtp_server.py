"""An SMTP server on loopback, with a self-signed certificate."""

import asyncio
import ssl
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

from aiosmtpd.smtp import SMTP, AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.processes import HOST
from tests.support.push_services import encode_private_key

USERNAME = "upcourt"
PASSWORD = "mail password"


def write_certificate(pem_file, certified_address=HOST):
    private_key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test mail server")
    alternative_name = x509.SubjectAlternativeName([x509.IPAddress(ip_address(certified_address))])
    certificate = (
        x509.CertificateBuilder(name, name, private_key.public_key(), x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=1))
        .not_valid_after(datetime.now(UTC) + timedelta(days=1))
        .add_extension(alternative_name, critical=False)
        .sign(private_key, hashes.SHA256())
    )
    certificate_pem = certificate.public_bytes(Encoding.PEM).decode()
    pem_file.write_text(certificate_pem + encode_private_key(private_key))


@dataclass
class RecordingHandler:
    """aiosmtpd prescribes the names of the methods."""

    recipient_reply: str = "250 OK"
    data_reply: str = "250 OK"
    messages: list[bytes] = field(default_factory=list)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(envelope.content)
        return self.data_reply


def check_login(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@asynccontextmanager
async def run_smtp_server(handler, security, pem_file):
    """Yield the port of a server that offers `security`: "starttls", "tls" or "none"."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(pem_file)
    starttls_context = tls_context if security == "starttls" else None
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(
            handler,
            hostname="localhost",
            tls_context=starttls_context,
            require_starttls=True,
            authenticator=check_login,
        ),
        HOST,
        0,
        ssl=tls_context if security == "tls" else None,
    )
    async with server:
        yield server.sockets[0].getsockname()[1]
