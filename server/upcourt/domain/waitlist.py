"""Who has a spot at an event, who is waitlisted and who is on standby."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime

from upcourt.domain.courts import MemberId


@dataclass(frozen=True, slots=True)
class InAnswer:
    """`bye_count` is 0 unless the series' waitlist policy is `mostByesFirst`."""

    member_id: MemberId
    answered_at: datetime
    is_sub: bool
    bye_count: int = 0


@dataclass(frozen=True, slots=True)
class Lineup:
    """The members who answered In, each list in queue order."""

    playing: list[MemberId]
    waitlisted: list[MemberId]
    standby: list[MemberId]

    def get_waitlist_position(self, member_id: MemberId) -> int | None:
        return self.waitlisted.index(member_id) + 1 if member_id in self.waitlisted else None


def order_answers(answers: Iterable[InAnswer], subs_open_at: datetime) -> list[InAnswer]:
    """Return `answers` in queue order. No sub is queued before `subs_open_at`."""

    def get_sort_key(answer: InAnswer) -> tuple[int, datetime, datetime, MemberId]:
        queued_at = max(answer.answered_at, subs_open_at) if answer.is_sub else answer.answered_at
        bye_priority = answer.bye_count if queued_at < subs_open_at else 0
        return -bye_priority, queued_at, answer.answered_at, answer.member_id

    return sorted(answers, key=get_sort_key)


def build_lineup(
    answers: Iterable[InAnswer], capacity: int, subs_open_at: datetime, current_time: datetime
) -> Lineup:
    """Return the lineup of an unpublished event: the first `capacity` of the queue play."""
    queue: list[MemberId] = []
    standby: list[MemberId] = []
    for answer in order_answers(answers, subs_open_at):
        if answer.is_sub and current_time < subs_open_at:
            standby.append(answer.member_id)
        else:
            queue.append(answer.member_id)
    return Lineup(playing=queue[:capacity], waitlisted=queue[capacity:], standby=standby)


def build_published_lineup(
    answers: Iterable[InAnswer], slot_holder_ids: Collection[MemberId], subs_open_at: datetime
) -> Lineup:
    """Return the lineup of a published event: those who hold a slot play."""
    queue = [answer.member_id for answer in order_answers(answers, subs_open_at)]
    return Lineup(
        playing=[member_id for member_id in queue if member_id in slot_holder_ids],
        waitlisted=[member_id for member_id in queue if member_id not in slot_holder_ids],
        standby=[],
    )
