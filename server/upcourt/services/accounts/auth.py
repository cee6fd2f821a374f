"""Sign-up, email confirmation and sign-in."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from upcourt.errors import ConflictError, InvalidFieldError, InvalidInputError
from upcourt.models.accounts import CodePurpose, User
from upcourt.schemas.auth import SessionResponse, SignInRequest, SignUpRequest, UserResponse
from upcourt.services.accounts.codes import redeem_code, request_code, revoke_user_codes
from upcourt.services.accounts.memberships import confirm_address
from upcourt.services.accounts.passwords import hash_password, verify_password
from upcourt.services.accounts.tokens import issue_token
from upcourt.services.accounts.users import delete_user, lock_user, lock_user_by_email
from upcourt.services.context import Context
from upcourt.services.rate_limits import RateLimit, consume_attempts, limit_failures

SIGN_UPS_LIMIT = RateLimit(
    name="sign_ups",
    max_attempts=200,
    window=timedelta(hours=1),
    message="This network has reached 200 sign-ups in an hour. Please try again later.",
)
FAILED_SIGN_INS_LIMIT = RateLimit(
    name="failed_sign_ins",
    max_attempts=10,
    window=timedelta(minutes=15),
    message="That’s 10 failed sign-ins. Please wait 15 minutes and try again.",
)
# Each correction emails another address, which the limit per recipient does not cover.
EMAIL_CORRECTIONS_LIMIT = RateLimit(
    name="email_corrections",
    max_attempts=10,
    window=timedelta(hours=1),
    message="You can change your email 10 times an hour. Please try again later.",
)


async def sign_up(context: Context, request: SignUpRequest, ip_address: str) -> SessionResponse:
    await consume_attempts(context, SIGN_UPS_LIMIT, ip_address)
    password_hash = await hash_password(request.password, context.settings.password_hash_rounds)
    user = User(
        password_hash=password_hash,
        display_name=request.display_name,
        created_at=context.get_current_time(),
    )
    await _assign_email(context, user, request.email)
    await request_code(context, user.email, CodePurpose.CONFIRM_EMAIL)
    return start_session(context, user)


async def confirm_email(context: Context, user_id: int, code: str) -> UserResponse:
    user = await lock_user(context, user_id)
    if not user.email_verified:
        await redeem_code(context, user.email, CodePurpose.CONFIRM_EMAIL, code)
        await confirm_address(context, user)
    return UserResponse.model_validate(user)


async def resend_confirmation(context: Context, user_id: int) -> None:
    user = await _lock_unconfirmed_user(context, user_id)
    await request_code(context, user.email, CodePurpose.CONFIRM_EMAIL)


async def correct_email(context: Context, user_id: int, email: str) -> UserResponse:
    await consume_attempts(context, EMAIL_CORRECTIONS_LIMIT, str(user_id))
    user = await _lock_unconfirmed_user(context, user_id)
    if email != user.email:
        # A code that went to the previous address proves nothing about the new one.
        await revoke_user_codes(context, user.id)
        await _assign_email(context, user, email)
    await request_code(context, email, CodePurpose.CONFIRM_EMAIL)
    return UserResponse.model_validate(user)


async def sign_in(context: Context, request: SignInRequest, ip_address: str) -> SessionResponse:
    async with limit_failures(context, FAILED_SIGN_INS_LIMIT, f"{request.email} {ip_address}"):
        # The shared lock makes a simultaneous password reset wait, and revoke this token too.
        user = await context.db.scalar(
            select(User).where(User.email == request.email).with_for_update(read=True)
        )
        if user is None:
            # Takes as long as a verification, so that timing does not reveal unknown addresses.
            await hash_password(request.password, context.settings.password_hash_rounds)
        if user is None or not await verify_password(request.password, user.password_hash):
            raise InvalidInputError("invalid_credentials", "That email or password is wrong.")
    return start_session(context, user)


def start_session(context: Context, user: User) -> SessionResponse:
    token = issue_token(context, user.id)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


async def _lock_unconfirmed_user(context: Context, user_id: int) -> User:
    user = await lock_user(context, user_id)
    if user.email_verified:
        raise ConflictError("email_already_confirmed", "Your email is already confirmed.")
    return user


async def _assign_email(context: Context, user: User, email: str) -> None:
    """Store `user` under `email`, deleting any unconfirmed account that has that address."""
    existing_user = await lock_user_by_email(context, email)
    if existing_user is not None and not existing_user.email_verified:
        await delete_user(context, existing_user.id)
    user.email = email
    context.db.add(user)
    try:
        await context.db.flush()
    except IntegrityError as error:
        message = "This email already has an account. Sign in instead."
        raise InvalidFieldError("email", message) from error
