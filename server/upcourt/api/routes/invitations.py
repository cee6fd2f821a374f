from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends

from upcourt.api.authorization import restrict_to_captains
from upcourt.api.dependencies import ConfirmedCaller, RequestContext, TokenId
from upcourt.models.invitations import Invitation
from upcourt.schemas.base import RowId
from upcourt.schemas.groups import GroupResponse
from upcourt.services.access import Access, load_access
from upcourt.services.groups import received_invitations, sent_invitations

router = APIRouter(tags=["invitations"])


async def authorize_invitation(
    invitation_id: RowId, token_id: TokenId, context: RequestContext
) -> Access[Invitation]:
    return await load_access(context, Invitation, invitation_id, token_id)


InvitationForCaptain = Annotated[
    Access[Invitation], Depends(restrict_to_captains(authorize_invitation))
]


@router.post("/invitations/{invitation_id}/resend", status_code=HTTPStatus.NO_CONTENT)
async def resend_invitation(access: InvitationForCaptain, context: RequestContext) -> None:
    await sent_invitations.resend_invitation(context, access.resource, access.member)


@router.delete("/invitations/{invitation_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_invitation(access: InvitationForCaptain, context: RequestContext) -> None:
    await sent_invitations.delete_invitation(context, access.resource)


@router.post("/invitations/{invitation_id}/accept")
async def accept_invitation(
    invitation_id: RowId, caller: ConfirmedCaller, context: RequestContext
) -> GroupResponse:
    return await received_invitations.accept_invitation(context, caller.user_id, invitation_id)


@router.post("/invitations/{invitation_id}/decline", status_code=HTTPStatus.NO_CONTENT)
async def decline_invitation(
    invitation_id: RowId, caller: ConfirmedCaller, context: RequestContext
) -> None:
    await received_invitations.decline_invitation(context, caller.user_id, invitation_id)
