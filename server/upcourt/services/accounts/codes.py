"""Emailed one-time codes. Only a keyed hash of a code is stored."""

import hmac
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, select

from upcourt.errors import InvalidFieldError
from upcourt.gateways.mail import Email
from upcourt.models.accounts import CodePurpose, EmailCode, User
from upcourt.services.accounts.users import lock_user_by_email
from upcourt.services.context import Context
from upcourt.services.hashing import compute_keyed_hash
from upcourt.services.notifications.queue import queue_code_email
from upcourt.services.rate_limits import RateLimit, consume_attempts, limit_failures, reset_attempts
from upcourt.services.templating import render_email

CODE_LIFETIME_MINUTES = 30

CODE_EMAILS_LIMIT = RateLimit(
    name="code_emails",
    max_attempts=5,
    window=timedelta(hours=1),
    message="We can send 5 codes an hour to one address. Please try again later.",
)
# `request_code` resets this counter. The window only has to outlast a code.
ATTEMPTS_PER_CODE_LIMIT = RateLimit(
    name="attempts_per_code",
    max_attempts=5,
    window=timedelta(days=1),
    message="That’s 5 wrong tries for this code. Please ask for a new one.",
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
    CodePurpose.RESET_PASSWORD: CodeEmailText(
        "Reset your password", "Enter this code in Upcourt to choose a new password."
    ),
    CodePurpose.DELETE_ACCOUNT: CodeEmailText(
        "Delete your account", "Enter this code on the web page to delete your Upcourt account."
    ),
}


async def request_code(context: Context, email: str, purpose: CodePurpose) -> None:
    """Replace the code of `email` for `purpose`, and queue its email.

    An address without an account gets no email but counts against the same limits, so that no
    reply reveals whether the account exists.
    """
    await consume_attempts(context, CODE_EMAILS_LIMIT, email)
    user = await lock_user_by_email(context, email)
    if user is not None:
        await context.db.execute(
            delete(EmailCode).where(EmailCode.user_id == user.id, EmailCode.purpose == purpose)
        )
        email_code = EmailCode(user_id=user.id, purpose=purpose)
        context.db.add(email_code)
        await context.db.flush()
        queue_code_email(context, email_code.id)
    await reset_attempts(context, ATTEMPTS_PER_CODE_LIMIT, _build_attempts_key(email, purpose))


async def compose_code_email(context: Context, email_code_id: int) -> Email | None:
    """Generate the code of `email_code_id`. Return None if the code is no longer needed."""
    # The email can arrive before this transaction commits. The lock makes `verify_code` wait.
    email_code = await context.db.get(EmailCode, email_code_id, with_for_update=True)
    if email_code is None:
        return None
    user = await context.db.get_one(User, email_code.user_id)
    code = context.runtime.gateways.code_generator.generate_code()
    email_code.code_hash = _hash_code(context, email_code, code)
    email_code.expires_at = context.get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    text = CODE_EMAIL_TEXTS[email_code.purpose]
    return render_email(
        "code",
        recipient=user.email,
        subject=f"{code} is your Upcourt code",
        heading=text.heading,
        instruction=text.instruction,
        code=code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )


async def verify_code(context: Context, email: str, purpose: CodePurpose, code: str) -> EmailCode:
    """Return the row of `code`, with its user locked. The code stays valid."""
    async with (
        limit_failures(context, ATTEMPTS_PER_CODE_LIMIT, _build_attempts_key(email, purpose)),
        limit_failures(context, WRONG_CODES_LIMIT, email),
    ):
        email_code = await _lock_unexpired_code(context, email, purpose)
        if email_code is None or not _is_code_correct(context, email_code, code):
            raise InvalidFieldError("code", "That code is wrong or has expired.")
    return email_code


async def redeem_code(context: Context, email: str, purpose: CodePurpose, code: str) -> User:
    """Verify and delete the code that was sent to `email`, and return its user."""
    email_code = await verify_code(context, email, purpose, code)
    await context.db.execute(delete(EmailCode).where(EmailCode.id == email_code.id))
    return await context.db.get_one(User, email_code.user_id)


async def revoke_user_codes(context: Context, user_id: int) -> None:
    await context.db.execute(delete(EmailCode).where(EmailCode.user_id == user_id))


async def _lock_unexpired_code(
    context: Context, email: str, purpose: CodePurpose
) -> EmailCode | None:
    user = await lock_user_by_email(context, email)
    if user is None:
        return None
    email_codes = await context.db.scalars(
        select(EmailCode)
        .where(
            EmailCode.user_id == user.id,
            EmailCode.purpose == purpose,
            EmailCode.expires_at > context.get_current_time(),
        )
        .with_for_update()
    )
    return email_codes.first()


def _build_attempts_key(email: str, purpose: CodePurpose) -> str:
    return f"{purpose} {email}"


def _is_code_correct(context: Context, email_code: EmailCode, code: str) -> bool:
    return hmac.compare_digest(email_code.code_hash or "", _hash_code(context, email_code, code))


def _hash_code(context: Context, email_code: EmailCode, code: str) -> str:
    return compute_keyed_hash(context.settings, f"email_code:{email_code.id}:{code}")
