"""A player's record: totals, form, best partners and head-to-head."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from upcourt.domain.courts import MemberId
from upcourt.domain.score import SideScore
from upcourt.domain.totals import Totals

FORM_MATCH_COUNT = 5
BEST_PARTNER_COUNT = 3


@dataclass(frozen=True, slots=True)
class RecordedMatch:
    """An approved match from the side of the player whose record it is."""

    score: SideScore
    partner_ids: list[MemberId]
    opponent_ids: list[MemberId]


@dataclass(frozen=True, slots=True)
class Record:
    totals: Totals
    # Whether each of the latest matches was a win, oldest first.
    recent_form: list[bool]
    # The number of consecutive matches that ended like the latest one.
    streak_length: int
    best_partners: list[tuple[MemberId, Totals]]
    opponents: list[tuple[MemberId, Totals]]


def compute_record(matches: Sequence[RecordedMatch]) -> Record:
    """`matches` are in date order."""
    totals = Totals()
    partners: defaultdict[MemberId, Totals] = defaultdict(Totals)
    opponents: defaultdict[MemberId, Totals] = defaultdict(Totals)
    for match in matches:
        totals.add_match(match.score)
        for member_id in match.partner_ids:
            partners[member_id].add_match(match.score)
        for member_id in match.opponent_ids:
            opponents[member_id].add_match(match.score)
    form = [match.score.is_win for match in matches]
    return Record(
        totals=totals,
        recent_form=form[-FORM_MATCH_COUNT:],
        streak_length=len(list(takewhile(lambda is_win: is_win == form[-1], reversed(form)))),
        best_partners=_rank_partners(partners),
        opponents=sorted(opponents.items(), key=lambda item: (-item[1].played, -item[1].won)),
    )


def _rank_partners(partners: dict[MemberId, Totals]) -> list[tuple[MemberId, Totals]]:
    """Order by most wins, then fewest losses. A partner without a win is omitted."""
    winning_partners = [item for item in partners.items() if item[1].won > 0]
    winning_partners.sort(key=lambda item: (-item[1].won, item[1].lost))
    return winning_partners[:BEST_PARTNER_COUNT]
