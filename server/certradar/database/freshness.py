"""When each source was last collected."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from certradar.database.models import SyncRun
from certradar.domain.enums import RunKind, RunState, Source


def get_last_success_time(session: Session, source: Source, kind: RunKind) -> datetime | None:
    return session.scalar(
        select(func.max(SyncRun.finished_at)).filter_by(
            source=source, kind=kind, state=RunState.SUCCEEDED
        )
    )
