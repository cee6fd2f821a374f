"""Which members are asked to answer an event, at each step of its automatic messages."""

from collections.abc import Collection, Mapping
from enum import IntEnum, auto

from upcourt.domain.courts import MemberId
from upcourt.domain.enums import RsvpAnswer


class PromptStep(IntEnum):
    """In chronological order."""

    INVITE = auto()
    REMINDER = auto()
    LAST_CALL = auto()


def assign_prompts(
    due_steps: Collection[PromptStep], answers: Mapping[MemberId, RsvpAnswer], capacity: int
) -> dict[PromptStep, set[MemberId]]:
    """Map each of `due_steps` to its recipients. A member gets only their latest step."""
    recipients = {}
    prompted_ids: set[MemberId] = set()
    for step in sorted(due_steps, reverse=True):
        recipients[step] = select_recipients(step, answers, capacity) - prompted_ids
        prompted_ids |= recipients[step]
    return recipients


def select_recipients(
    step: PromptStep, answers: Mapping[MemberId, RsvpAnswer], capacity: int
) -> set[MemberId]:
    if step is not PromptStep.LAST_CALL:
        return {member_id for member_id, answer in answers.items() if answer is RsvpAnswer.NONE}
    in_ids = {member_id for member_id, answer in answers.items() if answer is RsvpAnswer.IN}
    return answers.keys() - in_ids if len(in_ids) < capacity else set()
