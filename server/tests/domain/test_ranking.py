from tests.domain.builders import build_player
from upcourt.domain.ranking import sort_by_ranking


def sort_names(*players):
    return [player.name for player in sort_by_ranking(players)]


def test_rank_takes_precedence_over_ranking_points():
    second = build_player("A", rank=2, played=1, ranking_points=100)
    first = build_player("B", rank=1, played=1)

    assert sort_names(second, first) == ["B", "A"]


def test_player_without_counted_match_sorts_last():
    new_player = build_player("A", rank=2, played=0)
    loser = build_player("B", rank=3, played=1)

    assert sort_names(new_player, loser) == ["B", "A"]


def test_new_players_sort_by_ranking_points_descending():
    unseeded = build_player("A", rank=1)
    seeded = build_player("B", rank=2, ranking_points=10)

    assert sort_names(unseeded, seeded) == ["B", "A"]


def test_equal_ranking_points_sort_by_normalized_name():
    assert sort_names(build_player("A", name="Zoe"), build_player("B", name="émile")) == [
        "émile",
        "Zoe",
    ]
