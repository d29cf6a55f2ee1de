"""Searches and counts records by typed text and filters."""

from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy.orm import Session

from certradar.database.models import Certification, Recall
from certradar.database.recalls import list_recalls
from certradar.database.search.finder import RecordFinder
from certradar.database.search.numbers import find_number_matches
from certradar.database.search.pages import RecordPage, load_page
from certradar.domain.cert_numbers import get_number_family
from certradar.domain.search.conditions import Condition, ModelIn
from certradar.domain.search.cursors import RecordCursor
from certradar.domain.search.filters import SearchFilters
from certradar.domain.search.hangul import switch_keyboard_layout
from certradar.domain.search.numbers import extract_numbers, list_model_prefixes
from certradar.domain.search.query import parse_query, relax_query
from certradar.domain.search.tiers import SearchSort, list_tiers
from certradar.domain.search.vocabulary import load_record_vocabulary

MAX_SIMILAR_COUNT = 10


class RecordSearch:
    """One text and its filters, read the same way for every page and for the count."""

    def __init__(self, session: Session, text: str, filters: SearchFilters) -> None:
        self._session = session
        self._text = text
        self._filters = filters
        self._vocabulary = load_record_vocabulary()
        self._finder = RecordFinder(session)
        self._numbers = find_number_matches(session, text)
        self.cert_number = next(iter(extract_numbers(text)), None)
        # The filters play no part: on a day with no 전지, that word must not start to match 전진.
        self.query = relax_query(
            parse_query(text, self._vocabulary), self._vocabulary, self._has_match
        )

    def load_page(self, sort: SearchSort, limit: int, cursor: str | None) -> RecordPage:
        filters = self._narrow_filters()
        return load_page(
            self._finder,
            list_tiers(self.query, sort) if filters else [],
            filters or self._filters,
            limit=limit,
            exact_matches=self._numbers.exact,
            cursor=RecordCursor.decode(cursor) if cursor else None,
        )

    def count_records(self, limit: int) -> int:
        """Return the number of records on all pages together, or `limit` if there are more."""
        count = len(self._numbers.exact)
        if filters := self._narrow_filters():
            count += self._finder.count_records(self.query.condition, filters, limit)
        return min(count, limit)

    def list_similar_records(self) -> Sequence[Certification]:
        """Return the look-alikes of a number, or else the models that a retail code starts with."""
        if self._numbers.look_alikes:
            return self._numbers.look_alikes[:MAX_SIMILAR_COUNT]
        if models := list_model_prefixes(self._text):
            return self._finder.list_records(
                ModelIn(tuple(models)), SearchFilters(), MAX_SIMILAR_COUNT
            )
        return []

    def suggest_query(self) -> str | None:
        """Return the text under the other keyboard layout, if a search for it finds a record."""
        text = switch_keyboard_layout(self._text)
        if text is None or not self.query.words:
            return None
        query = parse_query(text, self._vocabulary)
        if not query.words or not self._has_match(query.condition):
            return None
        return text if self._finder.count_records(query.condition, self._filters, limit=1) else None

    def list_unlinked_recalls(self) -> Sequence[Recall]:
        """Return the recalls of a typed number that has no record to show them on."""
        if self.cert_number is None or self._numbers.exact:
            return []
        return list_recalls(self._session, self.cert_number, get_number_family(self.cert_number))

    def _narrow_filters(self) -> SearchFilters | None:
        """Return the filters of the records after the exact matches, or None if there are none."""
        filters = replace(
            self._filters, excluded_ids=tuple(record.id for record in self._numbers.exact)
        )
        if not self.query.words:
            return filters
        # The small windows then start at the newest match, which may be years old.
        date_limit = self._finder.find_date_limit(self.query.condition)
        return filters.limit_dates(date_limit) if date_limit else None

    def _has_match(self, condition: Condition) -> bool:
        return self._finder.find_date_limit(condition) is not None
