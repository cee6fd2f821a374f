"""Minimum-cost perfect matching on a complete graph."""

from collections.abc import Callable, Sequence
from itertools import combinations
from typing import TypeVar

import rustworkx

Node = TypeVar("Node")


def find_minimum_cost_matching(
    nodes: Sequence[Node], compute_cost: Callable[[Node, Node], int]
) -> list[tuple[Node, Node]]:
    """Pair an even number of `nodes` at the lowest total cost.

    Each pair, whether passed to `compute_cost` or returned, keeps the order of `nodes`.
    """
    graph: rustworkx.PyGraph[Node, int] = rustworkx.PyGraph()
    node_indices = graph.add_nodes_from(nodes)
    for first, second in combinations(node_indices, 2):
        graph.add_edge(first, second, compute_cost(graph[first], graph[second]))

    # rustworkx maximises weight, so the lowest cost must become the highest weight.
    cost_limit = max(graph.edges(), default=0) + 1
    matching = rustworkx.max_weight_matching(
        graph, max_cardinality=True, weight_fn=lambda cost: cost_limit - cost
    )
    edges = sorted(sorted(edge) for edge in matching)
    return [(graph[first], graph[second]) for first, second in edges]
