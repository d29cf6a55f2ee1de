"""The log of collection and import runs."""

from datetime import date, datetime

from sqlalchemy import Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from certradar.database.models.base import Base
from certradar.domain.enums import RunKind, RunState, Source


class SyncRun(Base):
    __tablename__ = "sync_runs"
    __table_args__ = (
        Index(None, "source", "kind", "state", "finished_at"),
        Index(None, "source", "run_date"),
        Index(None, "upload_path", postgresql_where=text("upload_path IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    # None for an uploaded file until its header has been recognized.
    source: Mapped[Source | None]
    kind: Mapped[RunKind]
    run_date: Mapped[date]
    state: Mapped[RunState]
    # Counts from 1. None for a run that a command started.
    attempt: Mapped[int | None]

    # The days that a collection run reads. It reads them in order and has finished `read_through`.
    date_from: Mapped[date | None]
    date_to: Mapped[date | None]
    read_through: Mapped[date | None]

    # The file of an import. `upload_path` is cleared when the worker deletes the uploaded copy.
    file_name: Mapped[str | None]
    upload_path: Mapped[str | None]

    fetched: Mapped[int] = mapped_column(default=0)
    inserted: Mapped[int] = mapped_column(default=0)
    updated: Mapped[int] = mapped_column(default=0)
    rejected: Mapped[int] = mapped_column(default=0)
    # The location and cause of the first rejected rows.
    rejected_rows: Mapped[list[str]] = mapped_column(default=list)
    error: Mapped[str | None]

    # For an upload, the time at which the file was received.
    started_at: Mapped[datetime]
    # None while the run is active, and when its process was killed.
    finished_at: Mapped[datetime | None]
    alerted_at: Mapped[datetime | None]
