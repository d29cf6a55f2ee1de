"""The outcomes of collection and import runs."""

from datetime import date

from pydantic import AwareDatetime, Field

from certradar.api.schemas.common import ApiModel
from certradar.domain.enums import RunKind, RunState, Source


class SyncRunItem(ApiModel):
    id: str = Field(coerce_numbers_to_str=True)
    source: Source | None = Field(description="Null for an upload that has not been recognized.")
    kind: RunKind
    state: RunState
    run_date: date
    attempt: int | None
    date_from: date | None
    date_to: date | None
    file_name: str | None
    fetched: int
    inserted: int
    updated: int
    rejected: int
    rejected_rows: list[str] = Field(description="The location and cause of the first rejections.")
    error: str | None
    started_at: AwareDatetime
    finished_at: AwareDatetime | None


class SyncRunList(ApiModel):
    items: list[SyncRunItem]
