from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.dependencies import IpAddress, RequestContext, SignedInCaller
from upcourt.schemas.auth import (
    ConfirmEmailRequest,
    EmailRequest,
    ResetPasswordRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    UserResponse,
)
from upcourt.services.accounts import auth, password_changes, tokens

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=HTTPStatus.CREATED)
async def sign_up(
    body: SignUpRequest, ip_address: IpAddress, context: RequestContext
) -> SessionResponse:
    return await auth.sign_up(context, body, ip_address)


@router.post("/auth/confirm")
async def confirm_email(
    body: ConfirmEmailRequest, caller: SignedInCaller, context: RequestContext
) -> UserResponse:
    return await auth.confirm_email(context, caller.user_id, body.code)


@router.post("/auth/resend", status_code=HTTPStatus.NO_CONTENT)
async def resend_confirmation(caller: SignedInCaller, context: RequestContext) -> None:
    await auth.resend_confirmation(context, caller.user_id)


@router.put("/auth/email")
async def correct_email(
    body: EmailRequest, caller: SignedInCaller, context: RequestContext
) -> UserResponse:
    return await auth.correct_email(context, caller.user_id, body.email)


@router.post("/auth/login")
async def sign_in(
    body: SignInRequest, ip_address: IpAddress, context: RequestContext
) -> SessionResponse:
    return await auth.sign_in(context, body, ip_address)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(caller: SignedInCaller, context: RequestContext) -> None:
    await tokens.revoke_token(context, caller)


@router.post("/auth/forgot-password", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset(body: EmailRequest, context: RequestContext) -> None:
    await password_changes.request_password_reset(context, body.email)


@router.post("/auth/reset-password")
async def reset_password(body: ResetPasswordRequest, context: RequestContext) -> SessionResponse:
    return await password_changes.reset_password(context, body)
