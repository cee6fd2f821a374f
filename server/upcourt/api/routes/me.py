from http import HTTPStatus

from fastapi import APIRouter

from upcourt.api.dependencies import ConfirmedCaller, RequestContext, SignedInCaller
from upcourt.schemas.auth import (
    AccountDeletionPreview,
    ChangePasswordRequest,
    DeleteAccountRequest,
    ProfileRequest,
    UserResponse,
)
from upcourt.services.accounts import deletion, password_changes, profile

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_profile(caller: SignedInCaller, context: RequestContext) -> UserResponse:
    return await profile.get_profile(context, caller.user_id)


@router.patch("/me")
async def update_profile(
    body: ProfileRequest, caller: ConfirmedCaller, context: RequestContext
) -> UserResponse:
    return await profile.update_profile(context, caller.user_id, body)


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: ChangePasswordRequest, caller: ConfirmedCaller, context: RequestContext
) -> None:
    await password_changes.change_password(context, caller, body)


@router.get("/me/deletion-preview")
async def preview_account_deletion(
    caller: SignedInCaller, context: RequestContext
) -> AccountDeletionPreview:
    return await deletion.preview_deletion(context, caller.user_id)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    caller: SignedInCaller, context: RequestContext, body: DeleteAccountRequest | None = None
) -> None:
    await deletion.delete_account(context, caller.user_id, body or DeleteAccountRequest())
