"""A database of samples, and the real collector pointed at the agency stand-in."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

import httpx
import typer
from sqlalchemy import URL

from certradar.collector.clients import ClientFactory
from certradar.collector.run_state import create_recorder
from certradar.collector.scheduled import run_daily_collection
from certradar.database.coverage import list_read_ranges
from certradar.database.engine import SessionFactory, create_batch_engine, create_session_factory
from certradar.database.maintenance import analyze_tables
from certradar.domain.enums import RunKind, Source
from certradar.domain.periods import Clock, DateRange, get_kst_date
from certradar.domain.records import SourceRecord
from certradar.domain.schedule import FIRST_RUN_DAY_COUNT, RunPlan
from certradar.sources.kc.client import KcClient
from certradar.sources.rra.client import RraClient
from dev.databases import DatabaseSetupError, drop_database, prepare_database
from dev.samples.history import HISTORY_DAY_COUNT, SAMPLE_SEED, generate_history
from dev.samples.recalls import generate_recalls
from dev.stand_in import AgencyStandIn

DEV_DATABASE_NAME = "certradar_dev"


@dataclass(frozen=True)
class DevEnvironment:
    database_url: URL
    session_factory: SessionFactory
    stand_in: AgencyStandIn
    clock: Clock

    def build_client_factory(self, source: Source) -> ClientFactory:
        create_kc_client = partial(KcClient, api_key=self.stand_in.api_key)
        create_client = create_kc_client if source is Source.KC else RraClient
        return lambda http_client: create_client(
            http_client,
            clock=self.clock,
            base_url=self.stand_in.base_url,
            request_interval_seconds=0,
        )

    def collect_sources(self) -> None:
        """Make a daily run of each source through its real client."""
        with httpx.Client(trust_env=False) as http_client:
            for source in Source:
                client = self.build_client_factory(source)(http_client)
                run_daily_collection(self.session_factory, client, self.clock)

    def collect_samples(self, date_range: DateRange) -> None:
        """Publish the samples of `date_range` on the stand-in, and collect them."""
        self.stand_in.put_records(generate_history(SAMPLE_SEED, date_range))
        self.collect_sources()


@contextmanager
def open_environment(
    database_name: str,
    clock: Clock,
    *,
    should_reset: bool = False,
    history_day_count: int = HISTORY_DAY_COUNT,
) -> Iterator[DevEnvironment]:
    """Start the stand-in, and add the days that the database lacks, through today."""
    database_url = _prepare_database_or_exit(database_name, should_reset)
    typer.echo(f"Loading sample records into {database_name}. They are not real certifications.")
    today = get_kst_date(clock())
    first_date = today - timedelta(days=history_day_count)
    history_range = DateRange(first_date, today - timedelta(days=FIRST_RUN_DAY_COUNT))
    records = generate_history(SAMPLE_SEED, DateRange(first_date, today))
    with AgencyStandIn(records, generate_recalls(SAMPLE_SEED, records, today)) as stand_in:
        session_factory = create_session_factory(create_batch_engine(database_url))
        environment = DevEnvironment(database_url, session_factory, stand_in, clock)
        for source in Source:
            _store_missing_history(environment, source, history_range, records)
        environment.collect_sources()
        yield environment


def _prepare_database_or_exit(database_name: str, should_reset: bool) -> URL:
    try:
        if should_reset:
            drop_database(database_name)
        return prepare_database(database_name)
    except DatabaseSetupError as error:
        raise SystemExit(str(error)) from None


def _store_missing_history(
    environment: DevEnvironment,
    source: Source,
    history_range: DateRange,
    records: list[SourceRecord],
) -> None:
    """Store the days that no earlier start stored, as a backfill that skips the HTTP requests."""
    session_factory = environment.session_factory
    with session_factory() as session:
        read_ranges = list_read_ranges(session, source, history_range)
    next_dates = [read_range.end + timedelta(days=1) for read_range in read_ranges]
    missing_range = DateRange(max(next_dates, default=history_range.start), history_range.end)
    missing_records = [
        record
        for record in records
        if record.source is source and record.cert_date in missing_range
    ]
    if not missing_records:
        return
    plan = RunPlan(RunKind.BACKFILL, missing_range)
    recorder = create_recorder(session_factory, source, environment.clock, plan)
    with recorder.track_state():
        recorder.store_records(missing_records, plan.kind)
        with recorder.update_run() as run:
            run.read_through = missing_range.end
    with session_factory.begin() as session:
        analyze_tables(session)
