"""The messages that beat sends each minute.

A tick carries no decision. Its task takes a database lock and asks the run history what is due,
so a lost, late or repeated tick neither skips nor repeats a run.
"""

from dataclasses import dataclass
from enum import StrEnum, auto

from certradar.domain.enums import Source


class TaskName(StrEnum):
    COLLECT_SOURCE = auto()
    RECHECK_SOURCE = auto()
    IMPORT_UPLOADS = auto()
    REFRESH_STATISTICS = auto()
    SEND_ALERTS = auto()


@dataclass(frozen=True, slots=True)
class Tick:
    task_name: TaskName
    arguments: tuple[str, ...] = ()

    def __str__(self) -> str:
        return " ".join([self.task_name, *self.arguments])


TICKS = [
    *(Tick(TaskName.COLLECT_SOURCE, (source.value,)) for source in Source),
    *(Tick(TaskName.RECHECK_SOURCE, (source.value,)) for source in Source),
    Tick(TaskName.IMPORT_UPLOADS),
    Tick(TaskName.REFRESH_STATISTICS),
    Tick(TaskName.SEND_ALERTS),
]
