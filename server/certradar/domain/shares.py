"""Percentages and the grouping of small donut slices."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from certradar.domain.enums import Category

OTHER_KEY = Category.OTHER.value
MIN_SLICE_PERCENT = 3


@dataclass(frozen=True, slots=True)
class Share:
    key: str
    count: int
    share: float
    members: tuple["Share", ...] = ()


def calculate_percent(count: int, total: int) -> float:
    """Return `count` as a percentage of `total`, rounded half up to one decimal."""
    return float((Decimal(count * 100) / total).quantize(Decimal("0.1"), ROUND_HALF_UP))


def build_slices(counts: Mapping[str, int]) -> list[Share]:
    """Return slices, largest first, with small keys and `OTHER_KEY` grouped in a last one."""
    total = sum(counts.values())
    slices: list[Share] = []
    members: list[Share] = []
    for key, count in sorted(counts.items(), key=lambda item: (-item[1], item[0])):
        is_grouped = key == OTHER_KEY or count * 100 < MIN_SLICE_PERCENT * total
        (members if is_grouped else slices).append(
            Share(key, count, calculate_percent(count, total))
        )
    if members:
        count = sum(member.count for member in members)
        slices.append(Share(OTHER_KEY, count, calculate_percent(count, total), tuple(members)))
    return slices
