"""How long operations report their progress."""

from collections.abc import Iterator, Sequence
from typing import Protocol, TypeVar

ItemT = TypeVar("ItemT")


class ProgressCallback(Protocol):
    def __call__(self, phase: str, completed_count: int, total_count: int) -> None: ...


def ignore_progress(phase: str, completed_count: int, total_count: int) -> None:
    """The callback of unattended runs."""


def track_progress(
    items: Sequence[ItemT], phase: str, report_progress: ProgressCallback
) -> Iterator[ItemT]:
    for index, item in enumerate(items):
        report_progress(phase, index, len(items))
        yield item
    if items:
        report_progress(phase, len(items), len(items))
