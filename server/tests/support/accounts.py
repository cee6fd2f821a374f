"""Steps of the account flows that several test modules share."""

import re

from tests.support.api import PASSWORD, ApiUser
from upcourt.models import Base
from upcourt.services.notifications.deliveries import send_due_deliveries

WRONG_CODE = "000000"
NEW_PASSWORD = "battery staple"


async def deliver_emails(api, recipient):
    """Run the delivery job, and return every email that `recipient` has received."""
    await send_due_deliveries(api.runtime)
    return [
        email for email in api.runtime.gateways.mail.sent_emails if email.recipient == recipient
    ]


async def receive_code(api, recipient):
    emails = await deliver_emails(api, recipient)
    return re.search(r"\d{6}", emails[-1].text)[0]


async def post_sign_in(api, email, password=PASSWORD, expected_status=None):
    body = {"email": email, "password": password}
    return await api.anonymous.post("/auth/login", body, expected_status=expected_status)


async def sign_in_on_second_device(api, user):
    return ApiUser(api.client, (await post_sign_in(api, user.email))["token"])


async def find_tables_containing(api, text):
    """Return the names of the tables with `text` in any column of any row."""
    table_names = []
    async with api.runtime.engine.connect() as connection:
        for table in Base.metadata.tables.values():
            rows = await connection.execute(table.select())
            if any(text in str(value) for row in rows for value in row):
                table_names.append(table.name)
    return table_names


async def request_reset_code(api, email):
    await api.anonymous.post("/auth/forgot-password", {"email": email})
    return await receive_code(api, email)


async def post_reset(api, email, code, expected_status=None):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await api.anonymous.post("/auth/reset-password", body, expected_status=expected_status)


async def put_password(user, current_password=PASSWORD, expected_status=None):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await user.put("/me/password", body, expected_status=expected_status)
