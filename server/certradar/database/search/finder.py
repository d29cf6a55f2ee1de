"""Chooses the scan that suits a selection."""

from dataclasses import replace
from functools import cached_property

from sqlalchemy.orm import Session

from certradar.database.certifications import get_discovery_range
from certradar.database.daily_counts import get_stored_range
from certradar.database.search.probes import (
    FrequentMatches,
    Probe,
    RareMatches,
    estimate_newest_year,
    probe_matches,
)
from certradar.database.search.scans import (
    scan_date_index,
    scan_discovery_index,
    scan_ids,
    scan_windows,
)
from certradar.domain.periods import DateRange
from certradar.domain.search.conditions import Condition
from certradar.domain.search.filters import SearchFilters
from certradar.domain.search.selection import Selection
from certradar.domain.search.windows import list_discovery_windows, list_windows

# Reading every window of such a range costs less than probing it.
MAX_UNPROBED_DAY_COUNT = 366


class RecordFinder:
    """Serves one request, and caches its probes."""

    def __init__(self, session: Session) -> None:
        self._session = session
        self._probes: dict[Selection, Probe] = {}

    def list_ids(self, selection: Selection, limit: int) -> list[str]:
        """Return the newest `limit` matches, newest first."""
        return self._find_ids(selection, limit, is_ordered=True)

    def count_matches(self, selection: Selection, limit: int) -> int:
        return len(self._find_ids(selection, limit, is_ordered=False))

    def has_match(self, condition: Condition) -> bool:
        return self._probe_matches(Selection(condition)) != RareMatches(ids=())

    def narrow_filters(self, condition: Condition, filters: SearchFilters) -> SearchFilters:
        """Add the ids of rare matches to `filters`, so that no subset of them is searched again."""
        # `has_match` may already have probed `condition` without filters.
        probe = self._probes.get(Selection(condition))
        selection = Selection(condition, filters)
        if not isinstance(probe, RareMatches) and self._should_probe(selection):
            probe = self._probe_matches(selection)
        if isinstance(probe, RareMatches):
            return replace(filters, included_ids=probe.ids)
        return filters

    def _find_ids(self, selection: Selection, limit: int, *, is_ordered: bool) -> list[str]:
        session, filters = self._session, selection.filters
        if filters.included_ids is not None:
            return scan_ids(session, selection, filters.included_ids, limit)
        if not selection.token_terms:
            scan_index = scan_discovery_index if filters.discovered_after else scan_date_index
            return scan_index(session, selection, limit)
        probe = self._probe_matches(selection) if self._should_probe(selection) else None
        if isinstance(probe, RareMatches):
            return list(probe.ids[:limit])
        windows = self._list_windows(selection, probe)
        return list(scan_windows(session, selection, windows, limit, is_ordered=is_ordered))

    def _list_windows(self, selection: Selection, probe: FrequentMatches | None) -> list[str]:
        if discovered_after := selection.filters.discovered_after:
            return list_discovery_windows(get_discovery_range(self._session, discovered_after))
        date_range = selection.get_date_range(self._stored_range)
        if probe is None or probe.has_match_in_last_month:
            return list_windows(date_range, date_range.end.year)
        return list_windows(date_range, estimate_newest_year(self._session, selection, date_range))

    def _should_probe(self, selection: Selection) -> bool:
        return (
            selection.filters.discovered_after is None
            and bool(selection.token_terms)
            and selection.get_date_range(self._stored_range).day_count > MAX_UNPROBED_DAY_COUNT
        )

    def _probe_matches(self, selection: Selection) -> Probe:
        if selection not in self._probes:
            self._probes[selection] = probe_matches(self._session, selection, self._stored_range)
        return self._probes[selection]

    @cached_property
    def _stored_range(self) -> DateRange:
        return get_stored_range(self._session)
