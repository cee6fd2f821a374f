"""A member's record: all of their groups for themselves, the shared group for anyone else."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import aliased

from upcourt.domain.enums import CourtSide, ResultState
from upcourt.domain.records import RecordedMatch, compute_record
from upcourt.domain.score import SetScore, compute_side_score
from upcourt.domain.totals import Totals
from upcourt.models.courts import CourtSlot
from upcourt.models.events import Event
from upcourt.models.groups import Membership
from upcourt.models.results import Result
from upcourt.schemas.records import PairRecord, PlayerRecord, RecordMember
from upcourt.schemas.standings import TotalsResponse
from upcourt.services.context import Context
from upcourt.services.results.match_history import (
    SCOPE_MEMBER_IDS,
    RecordScope,
    get_visible_scope,
    list_member_matches,
)
from upcourt.services.results.series_ranks import list_series_ranks

OtherSlot = aliased(CourtSlot)


class OtherMember(NamedTuple):
    id: int
    group_id: int
    user_id: int | None
    display_name: str


class MatchRow(NamedTuple):
    """An approved match of the record's owner, and one of its other players."""

    result_id: int
    sets: list[dict[str, int]]
    own_side: CourtSide
    other_side: CourtSide
    other_member: OtherMember


MATCH_ROWS_QUERY = (
    select(Result.id, Result.sets, CourtSlot.side, OtherSlot.side)
    .add_columns(Membership.id, Membership.group_id, Membership.user_id, Membership.display_name)
    .select_from(CourtSlot)
    .join(Result, Result.assignment_id == CourtSlot.assignment_id)
    .join(Event, Event.id == CourtSlot.event_id)
    .join(OtherSlot, OtherSlot.assignment_id == CourtSlot.assignment_id)
    .join(Membership, Membership.id == OtherSlot.member_id)
    .where(
        CourtSlot.member_id.in_(SCOPE_MEMBER_IDS),
        OtherSlot.id != CourtSlot.id,
        Result.state == ResultState.APPROVED,
    )
    .order_by(Event.starts_at, Event.id, OtherSlot.id)
)


async def get_record(context: Context, member: Membership, viewer: Membership) -> PlayerRecord:
    scope = get_visible_scope(member, viewer)
    rows = await _load_match_rows(context, scope)
    members = _map_canonical_members({row.other_member for row in rows}, member.group_id)
    record = compute_record(_build_matches(rows, members))
    return PlayerRecord(
        member=RecordMember(
            id=member.id,
            display_name=member.display_name,
            kind=member.kind,
            role=member.role,
            is_sub=member.is_sub,
            is_active=member.removed_at is None,
        ),
        totals=TotalsResponse.model_validate(record.totals),
        recent_form=record.recent_form,
        streak_length=record.streak_length,
        ranks=await list_series_ranks(context, scope, member.group_id),
        best_partners=_build_pair_records(record.best_partners, members),
        opponents=_build_pair_records(record.opponents, members),
        matches=await list_member_matches(context, member, viewer),
    )


async def _load_match_rows(context: Context, scope: RecordScope) -> list[MatchRow]:
    rows = await context.db.execute(MATCH_ROWS_QUERY, scope)
    return [
        MatchRow(result_id, sets, own_side, other_side, OtherMember(*member))
        for result_id, sets, own_side, other_side, *member in rows
    ]


def _map_canonical_members(members: Iterable[OtherMember], group_id: int) -> dict[int, OtherMember]:
    """Map each member id to one membership per account, preferably the one in `group_id`."""
    members_by_user_id: dict[int, OtherMember] = {}
    canonical_members: dict[int, OtherMember] = {}
    for member in sorted(members, key=lambda member: (member.group_id != group_id, member.id)):
        if member.user_id is None:
            canonical_members[member.id] = member
        else:
            canonical_members[member.id] = members_by_user_id.setdefault(member.user_id, member)
    return canonical_members


def _build_matches(
    rows: Sequence[MatchRow], members: dict[int, OtherMember]
) -> list[RecordedMatch]:
    matches: dict[int, RecordedMatch] = {}
    for row in rows:
        if row.result_id not in matches:
            score = compute_side_score([SetScore(**games) for games in row.sets], row.own_side)
            matches[row.result_id] = RecordedMatch(score, partner_ids=[], opponent_ids=[])
        match = matches[row.result_id]
        side_ids = match.partner_ids if row.other_side is row.own_side else match.opponent_ids
        side_ids.append(members[row.other_member.id].id)
    return list(matches.values())


def _build_pair_records(
    pair_totals: Iterable[tuple[int, Totals]], members: dict[int, OtherMember]
) -> list[PairRecord]:
    return [
        PairRecord(
            id=member_id,
            display_name=members[member_id].display_name,
            group_id=members[member_id].group_id,
            won=totals.won,
            lost=totals.lost,
        )
        for member_id, totals in pair_totals
    ]
