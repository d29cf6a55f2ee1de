"""The counts and latest records of the Home screen."""

from datetime import date

from fastapi import APIRouter
from sqlalchemy.orm import Session

from certradar.api.context import Context
from certradar.api.schemas.home import Home, SourceCounts, SourceSummary
from certradar.database.certifications import (
    list_latest_certifications,
    list_major_brand_certifications,
)
from certradar.database.daily_counts import count_records, get_first_cert_date
from certradar.database.freshness import get_last_success_time
from certradar.database.statistics import count_companies
from certradar.domain.enums import RunKind, Source
from certradar.domain.periods import Period, get_period_range

LATEST_ITEM_COUNT = 20

router = APIRouter(tags=["home"])


@router.get("/home")
def get_home(context: Context) -> Home:
    today = context.get_today()
    with context.session_factory() as session:
        today_counts, week_counts, record_counts = _count_periods(
            session, [Period.TODAY, Period.ONE_WEEK, Period.ALL], today
        )
        company_count, rra_company_count, kc_company_count = count_companies(session)
        sources = [_summarize_source(session, source) for source in Source]
        update_times = [source.last_updated_at for source in sources if source.last_updated_at]
        return Home(
            date=today,
            today_counts=today_counts,
            week_counts=week_counts,
            record_counts=record_counts,
            company_counts=SourceCounts(
                total=company_count, rra=rra_company_count, kc=kc_company_count
            ),
            latest_items=list_latest_certifications(session, LATEST_ITEM_COUNT),
            major_brand_items=list_major_brand_certifications(session, LATEST_ITEM_COUNT),
            last_synced_at=max(update_times, default=None),
            sources=sources,
        )


def _count_periods(session: Session, periods: list[Period], today: date) -> list[SourceCounts]:
    date_ranges = [get_period_range(period, today) for period in periods]
    rra_counts = count_records(session, Source.RRA, date_ranges)
    kc_counts = count_records(session, Source.KC, date_ranges)
    return [
        SourceCounts(total=rra + kc, rra=rra, kc=kc)
        for rra, kc in zip(rra_counts, kc_counts, strict=True)
    ]


def _summarize_source(session: Session, source: Source) -> SourceSummary:
    daily_time = get_last_success_time(session, source, RunKind.DAILY)
    hourly_time = get_last_success_time(session, source, RunKind.HOURLY)
    return SourceSummary(
        source=source,
        last_synced_at=daily_time,
        last_updated_at=max(filter(None, [daily_time, hourly_time]), default=None),
        first_cert_date=get_first_cert_date(session, source),
    )
