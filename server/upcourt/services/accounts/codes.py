"""Emailed one-time codes. Only a keyed hash of a code is stored."""

import hmac
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from upcourt.errors import InvalidFieldError
from upcourt.gateways.mail import Email
from upcourt.models.accounts import CodePurpose, EmailCode, User
from upcourt.services.context import Context
from upcourt.services.hashing import compute_keyed_hash
from upcourt.services.notifications.queue import queue_code_email
from upcourt.services.rate_limits import RateLimit, consume_attempts, limit_failures
from upcourt.services.templating import render_email

CODE_LIFETIME_MINUTES = 30

CODE_EMAILS_LIMIT = RateLimit(
    name="code_emails",
    max_attempts=5,
    window=timedelta(hours=1),
    message="We can send 5 codes an hour to one address. Please try again later.",
)
WRONG_CODES_LIMIT = RateLimit(
    name="wrong_codes",
    max_attempts=10,
    window=timedelta(days=1),
    message="That’s 10 wrong codes in a day. Please try again tomorrow.",
)


@dataclass(frozen=True)
class CodeEmailText:
    heading: str
    instruction: str


CODE_EMAIL_TEXTS = {
    CodePurpose.CONFIRM_EMAIL: CodeEmailText(
        "Confirm your email", "Enter this code in Upcourt to finish signing up."
    ),
}


async def request_code(context: Context, user: User, purpose: CodePurpose) -> None:
    """Invalidate the user's previous code for `purpose` and queue an email with a new one."""
    await consume_attempts(context, CODE_EMAILS_LIMIT, user.email)
    await context.db.execute(
        delete(EmailCode).where(EmailCode.user_id == user.id, EmailCode.purpose == purpose)
    )
    email_code = EmailCode(user_id=user.id, purpose=purpose)
    context.db.add(email_code)
    await context.db.flush()
    queue_code_email(context, email_code.id)


async def compose_code_email(context: Context, email_code_id: int) -> Email | None:
    """Generate the code of `email_code_id`. Return None if the code is no longer needed."""
    email_code = await context.db.get(
        EmailCode, email_code_id, options=[joinedload(EmailCode.user)]
    )
    if email_code is None:
        return None
    code = context.runtime.gateways.code_generator.generate_code()
    email_code.code_hash = _hash_code(context, email_code, code)
    email_code.expires_at = context.get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    text = CODE_EMAIL_TEXTS[email_code.purpose]
    return render_email(
        "code",
        recipient=email_code.user.email,
        subject=f"{code} is your Upcourt code",
        heading=text.heading,
        instruction=text.instruction,
        code=code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )


async def redeem_code(context: Context, email: str, purpose: CodePurpose, code: str) -> User:
    """Use up the code that was sent to `email` and return its user."""
    async with limit_failures(context, WRONG_CODES_LIMIT, email):
        email_code = await context.db.scalar(
            select(EmailCode)
            .join(User)
            .where(
                User.email == email,
                EmailCode.purpose == purpose,
                EmailCode.expires_at > context.get_current_time(),
            )
            .with_for_update()
        )
        if email_code is None or not _is_code_correct(context, email_code, code):
            raise InvalidFieldError("code", "That code is wrong or has expired.")
    await context.db.delete(email_code)
    return await context.db.get_one(User, email_code.user_id)


def _is_code_correct(context: Context, email_code: EmailCode, code: str) -> bool:
    return hmac.compare_digest(email_code.code_hash or "", _hash_code(context, email_code, code))


def _hash_code(context: Context, email_code: EmailCode, code: str) -> str:
    return compute_keyed_hash(context.settings, f"email_code:{email_code.id}:{code}")
