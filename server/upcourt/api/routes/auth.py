from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.dependencies import IpAddress, RequestContext, SignedInCaller
from upcourt.schemas.auth import (
    ConfirmEmailRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    UserResponse,
)
from upcourt.services.accounts import auth, tokens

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


@router.post("/auth/login")
async def sign_in(
    body: SignInRequest, ip_address: IpAddress, context: RequestContext
) -> SessionResponse:
    return await auth.sign_in(context, body, ip_address)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(caller: SignedInCaller, context: RequestContext) -> None:
    await tokens.revoke_token(context, caller)
