"""Sign-up, email confirmation and sign-in."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from upcourt.errors import InvalidFieldError, InvalidInputError
from upcourt.models.accounts import CodePurpose, User
from upcourt.schemas.auth import SessionResponse, SignInRequest, SignUpRequest, UserResponse
from upcourt.services.accounts.codes import redeem_code, request_code
from upcourt.services.accounts.passwords import hash_password, verify_password
from upcourt.services.accounts.tokens import issue_token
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


async def sign_up(context: Context, request: SignUpRequest, ip_address: str) -> SessionResponse:
    await consume_attempts(context, SIGN_UPS_LIMIT, ip_address)
    password_hash = await hash_password(request.password, context.settings.password_hash_rounds)
    # An unconfirmed account does not reserve its address.
    await context.db.execute(delete(User).where(User.email == request.email, ~User.email_verified))
    user = User(
        email=request.email,
        password_hash=password_hash,
        display_name=request.display_name,
        created_at=context.get_current_time(),
    )
    context.db.add(user)
    try:
        await context.db.flush()
    except IntegrityError as error:
        message = "This email already has an account. Sign in instead."
        raise InvalidFieldError("email", message) from error
    await request_code(context, user, CodePurpose.CONFIRM_EMAIL)
    return start_session(context, user)


async def confirm_email(context: Context, user_id: int, code: str) -> UserResponse:
    user = await context.db.get_one(User, user_id)
    if not user.email_verified:
        await redeem_code(context, user.email, CodePurpose.CONFIRM_EMAIL, code)
        user.email_verified = True
    return UserResponse.model_validate(user)


async def sign_in(context: Context, request: SignInRequest, ip_address: str) -> SessionResponse:
    async with limit_failures(context, FAILED_SIGN_INS_LIMIT, f"{request.email} {ip_address}"):
        user = await context.db.scalar(select(User).where(User.email == request.email))
        if user is None:
            # Takes as long as a verification, so that timing does not reveal unknown addresses.
            await hash_password(request.password, context.settings.password_hash_rounds)
        if user is None or not await verify_password(request.password, user.password_hash):
            raise InvalidInputError("invalid_credentials", "That email or password is wrong.")
    return start_session(context, user)


def start_session(context: Context, user: User) -> SessionResponse:
    token = issue_token(context, user.id)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))
