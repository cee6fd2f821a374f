from fastapi import APIRouter

from upcourt.api.authorization import MembershipForMember
from upcourt.api.dependencies import RequestContext
from upcourt.schemas.base import RowId
from upcourt.schemas.records import PlayedMatchPage, PlayerRecord
from upcourt.services.results import match_history, records

router = APIRouter(tags=["records"])


@router.get("/members/{member_id}/record")
async def get_record(access: MembershipForMember, context: RequestContext) -> PlayerRecord:
    return await records.get_record(context, access.resource, access.member)


@router.get("/members/{member_id}/matches")
async def list_member_matches(
    access: MembershipForMember, context: RequestContext, cursor: RowId | None = None
) -> PlayedMatchPage:
    return await match_history.list_member_matches(context, access.resource, access.member, cursor)
