"""How adding or removing records changes each aggregate table."""

from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import date
from itertools import product
from typing import NamedTuple

from certradar.domain.companies import normalize_company_name, strip_branch
from certradar.domain.enums import Category, CompanyScope, Source, StatScope
from certradar.domain.months import format_month
from certradar.domain.records import MAX_COMPANY_NAME_LENGTH
from certradar.domain.stat_periods import list_stat_periods

ALL_SOURCES = "all"
UNKNOWN_COUNTRY = "unknown"


class CountedRecord(NamedTuple):
    """The columns of a certification that the aggregates depend on."""

    source: Source
    cert_date: date
    category: Category
    country_of_origin: str | None
    company_id: str | None
    company_name: str | None
    manufacturer: str | None


DeltaCounter = Counter[tuple[object, ...]]


@dataclass
class CountDeltas:
    """One counter per aggregate table, keyed by that table's primary key."""

    daily_stats: DeltaCounter = field(default_factory=Counter)
    stat_shares: DeltaCounter = field(default_factory=Counter)
    company_monthly: DeltaCounter = field(default_factory=Counter)
    company_shares: DeltaCounter = field(default_factory=Counter)
    company_ids: set[str] = field(default_factory=set)

    def add_records(self, records: Iterable[CountedRecord], today: date) -> None:
        for record in records:
            self._count_record(record, today, delta=1)

    def remove_records(self, records: Iterable[CountedRecord], today: date) -> None:
        for record in records:
            self._count_record(record, today, delta=-1)

    def _count_record(self, record: CountedRecord, today: date, delta: int) -> None:
        self.daily_stats[record.source, record.cert_date] += delta
        sources = (record.source, ALL_SOURCES)
        periods = list_stat_periods(record.cert_date, today)
        for (scope, key), source, period in product(_list_stat_keys(record), sources, periods):
            self.stat_shares[scope, source, period, key] += delta
        if record.company_id is None:
            return
        self.company_ids.add(record.company_id)
        month = format_month(record.cert_date)
        self.company_monthly[record.company_id, month, record.source] += delta
        for company_key in _list_company_keys(record):
            self.company_shares[record.company_id, *company_key] += delta


def count_changes(
    removed: Iterable[CountedRecord], added: Iterable[CountedRecord], today: date
) -> CountDeltas:
    deltas = CountDeltas()
    deltas.remove_records(removed, today)
    deltas.add_records(added, today)
    return deltas


def _list_stat_keys(record: CountedRecord) -> Iterator[tuple[StatScope, str]]:
    yield StatScope.CATEGORY, record.category
    yield StatScope.COUNTRY, record.country_of_origin or UNKNOWN_COUNTRY
    if record.company_id is not None:
        yield StatScope.COMPANY, record.company_id


def _list_company_keys(record: CountedRecord) -> Iterator[tuple[CompanyScope, str, str]]:
    """Yield (scope, key, spelling)."""
    yield CompanyScope.CATEGORY, record.category, ""
    yield CompanyScope.COUNTRY, record.country_of_origin or UNKNOWN_COUNTRY, ""
    # RRA's manufacturer field can list many plants, and would not fit in the primary key.
    manufacturer = (record.manufacturer or "")[:MAX_COMPANY_NAME_LENGTH]
    names = {CompanyScope.NAME: record.company_name, CompanyScope.MANUFACTURER: manufacturer}
    for scope, name in names.items():
        if name and (normalized_name := normalize_company_name(name)):
            yield scope, normalized_name, strip_branch(name)
