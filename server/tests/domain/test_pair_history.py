from upcourt.domain.courts import Court
from upcourt.domain.enums import PlayType
from upcourt.domain.pair_history import build_pair_history


def test_build_pair_history_counts_pairs_in_any_slot_order():
    events = [[Court((1, 2), (3, 4))], [Court((4, 3), (2, 1))]]

    history = build_pair_history(events, PlayType.DOUBLES)

    assert history.partner_counts == {(1, 2): 2, (3, 4): 2}
    assert history.opponent_counts == {(1, 3): 2, (1, 4): 2, (2, 3): 2, (2, 4): 2}


def test_build_pair_history_ignores_partial_court():
    history = build_pair_history([[Court((1, 2), (3,))]], PlayType.DOUBLES)

    assert history.partner_counts == history.opponent_counts == {}


def test_get_previous_pairs_returns_doubles_partners():
    history = build_pair_history([[Court((1, 2), (3, 4))]], PlayType.DOUBLES)

    assert history.get_previous_pairs(PlayType.DOUBLES) == {(1, 2), (3, 4)}


def test_get_previous_pairs_returns_singles_opponents():
    history = build_pair_history([[Court((1,), (2,))]], PlayType.SINGLES)

    assert history.get_previous_pairs(PlayType.SINGLES) == {(1, 2)}


def test_get_previous_pairs_ignores_events_before_previous_event():
    events = [[Court((1, 2), (3, 4))], [Court((1, 3), (2, 4))]]
    history = build_pair_history(events, PlayType.DOUBLES)

    assert history.get_previous_pairs(PlayType.DOUBLES) == {(1, 3), (2, 4)}
