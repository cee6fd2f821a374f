from datetime import UTC, datetime, timedelta

from upcourt.domain.waitlist import InAnswer, build_lineup, build_published_lineup

LAST_CALL_AT = datetime(2027, 1, 11, 19, tzinfo=UTC)
AFTER_LAST_CALL = LAST_CALL_AT + timedelta(hours=1)


def build_answer(member_id, offset_minutes, *, is_sub=False, bye_count=0):
    """`offset_minutes` is relative to LAST_CALL_AT."""
    return InAnswer(member_id, LAST_CALL_AT + timedelta(minutes=offset_minutes), is_sub, bye_count)


def test_sub_is_on_standby_before_spots_open_to_subs():
    answers = [build_answer(1, -60, is_sub=True)]

    lineup = build_lineup(answers, 4, LAST_CALL_AT, LAST_CALL_AT - timedelta(seconds=1))

    assert (lineup.playing, lineup.standby) == ([], [1])


def test_regular_who_answered_before_last_call_precedes_an_earlier_sub():
    answers = [build_answer(1, -60, is_sub=True), build_answer(2, -1)]

    lineup = build_lineup(answers, 1, LAST_CALL_AT, AFTER_LAST_CALL)

    assert (lineup.playing, lineup.waitlisted) == ([2], [1])


def test_subs_leave_standby_in_the_order_of_their_answers():
    answers = [build_answer(1, -10, is_sub=True), build_answer(2, -20, is_sub=True)]

    assert build_lineup(answers, 2, LAST_CALL_AT, LAST_CALL_AT).playing == [2, 1]


def test_byes_outrank_an_earlier_answer():
    answers = [build_answer(1, -20), build_answer(2, -10, bye_count=1)]

    assert build_lineup(answers, 1, LAST_CALL_AT, AFTER_LAST_CALL).playing == [2]


def test_byes_do_not_count_for_an_answer_after_last_call():
    answers = [build_answer(1, -20), build_answer(2, 10, bye_count=3)]

    assert build_lineup(answers, 1, LAST_CALL_AT, AFTER_LAST_CALL).playing == [1]


def test_byes_do_not_count_for_a_sub():
    answers = [build_answer(1, -10), build_answer(2, -20, is_sub=True, bye_count=3)]

    assert build_lineup(answers, 1, LAST_CALL_AT, AFTER_LAST_CALL).playing == [1]


def test_published_slot_outranks_an_earlier_answer():
    lineup = build_published_lineup([build_answer(1, -20), build_answer(2, -10)], {2}, LAST_CALL_AT)

    assert (lineup.playing, lineup.waitlisted) == ([2], [1])
