"""An SMTP server on loopback that collects the mail of real server processes."""

import asyncio
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from sqlalchemy import select

from tests.support.processes import wait_until
from tests.support.smtp_server import RecordingHandler, run_smtp_server, write_certificate
from upcourt.models.notifications import Delivery
from upcourt.services.context import open_transaction


class Mailbox(RecordingHandler):
    """While `is_responsive` is cleared, the server does not answer RCPT."""

    def __init__(self):
        super().__init__()
        self.port = None
        self.is_responsive = asyncio.Event()
        self.is_responsive.set()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        await self.is_responsive.wait()
        return await super().handle_RCPT(server, session, envelope, address, options)

    def list_texts(self, recipient):
        emails = [message_from_bytes(content, policy=policy.default) for content in self.messages]
        return [
            email.get_body(["plain"]).get_content() for email in emails if email["To"] == recipient
        ]


@asynccontextmanager
async def run_mailbox(directory):
    mailbox = Mailbox()
    pem_file = directory / "smtp.pem"
    write_certificate(pem_file)
    async with run_smtp_server(mailbox, "none", pem_file) as port:
        mailbox.port = port
        yield mailbox


async def wait_for_deliveries(runtime):
    async def is_queue_empty():
        async with open_transaction(runtime) as context:
            return await context.db.scalar(select(Delivery.id).limit(1)) is None

    await wait_until(is_queue_empty)
