"""Three separate signals for a process manager, a load balancer and a monitor."""

from datetime import datetime, timedelta

from fastapi import APIRouter, Response, status
from sqlalchemy.orm import Session

from certradar.api.context import Context
from certradar.api.schemas.common import ErrorReply
from certradar.api.schemas.health import Freshness, Health, SourceFreshness
from certradar.database.freshness import get_last_success_time
from certradar.database.sync_runs import list_sync_runs
from certradar.domain.enums import RunKind, Source

MAX_DAILY_RUN_AGE = timedelta(hours=36)

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live")
async def check_liveness() -> Health:
    """Succeed while the process handles requests, whatever the state of the database."""
    return Health()


@router.get("/ready")
def check_readiness(context: Context) -> Health:
    """Succeed when the process can read its tables."""
    with context.session_factory() as session:
        list_sync_runs(session, limit=1)
    return Health()


@router.get("/freshness", responses={503: {"model": Freshness | ErrorReply}})
def check_freshness(
    context: Context, response: Response, source: Source | None = None
) -> Freshness:
    """Succeed when `source`, or each source, had a successful daily run in the last 36 hours."""
    checked_sources = [source] if source else list(Source)
    with context.session_factory() as session:
        results = [_get_freshness(session, item, context.clock()) for item in checked_sources]
    if not all(result.is_fresh for result in results):
        response.status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    return Freshness(sources=results)


def _get_freshness(session: Session, source: Source, now: datetime) -> SourceFreshness:
    last_synced_at = get_last_success_time(session, source, RunKind.DAILY)
    is_fresh = last_synced_at is not None and now - last_synced_at <= MAX_DAILY_RUN_AGE
    return SourceFreshness(source=source, last_synced_at=last_synced_at, is_fresh=is_fresh)
