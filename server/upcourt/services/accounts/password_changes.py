"""Replaces a password, on proof of an emailed code or of the current password."""

from dataclasses import replace

from upcourt.errors import InvalidFieldError
from upcourt.models.accounts import CodePurpose, User
from upcourt.schemas.auth import ChangePasswordRequest, ResetPasswordRequest, SessionResponse
from upcourt.services.accounts.auth import FAILED_SIGN_INS_LIMIT, start_session
from upcourt.services.accounts.codes import redeem_code, request_code, revoke_user_codes
from upcourt.services.accounts.memberships import confirm_address
from upcourt.services.accounts.passwords import hash_password, verify_password
from upcourt.services.accounts.tokens import Caller, revoke_user_tokens
from upcourt.services.accounts.users import lock_user
from upcourt.services.context import Context
from upcourt.services.rate_limits import limit_failures

WRONG_PASSWORDS_LIMIT = replace(
    FAILED_SIGN_INS_LIMIT,
    name="wrong_current_passwords",
    message="That’s 10 wrong passwords. Please wait 15 minutes and try again.",
)


async def request_password_reset(context: Context, email: str) -> None:
    await request_code(context, email, CodePurpose.RESET_PASSWORD)


async def reset_password(context: Context, request: ResetPasswordRequest) -> SessionResponse:
    user = await redeem_code(context, request.email, CodePurpose.RESET_PASSWORD, request.code)
    # The code proves ownership of the address, as a confirmation code does.
    await confirm_address(context, user)
    await _set_password(context, user, request.password)
    await revoke_user_tokens(context, user.id)
    return start_session(context, user)


async def change_password(context: Context, caller: Caller, request: ChangePasswordRequest) -> None:
    async with limit_failures(context, WRONG_PASSWORDS_LIMIT, str(caller.user_id)):
        user = await lock_user(context, caller.user_id)
        if not await verify_password(request.current_password, user.password_hash):
            raise InvalidFieldError("currentPassword", "That isn’t your current password.")
    await _set_password(context, user, request.new_password)
    await revoke_user_tokens(context, user.id, except_token_id=caller.token_id)


async def _set_password(context: Context, user: User, password: str) -> None:
    user.password_hash = await hash_password(password, context.settings.password_hash_rounds)
    await revoke_user_codes(context, user.id)
