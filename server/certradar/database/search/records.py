"""Searches and counts records by typed text and filters."""

from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy.orm import Session

from certradar.database.certifications import list_certifications_by_id
from certradar.database.models import Certification, Recall
from certradar.database.recalls import list_recalls
from certradar.database.search.finder import RecordFinder
from certradar.database.search.numbers import find_number_matches
from certradar.database.search.pages import RecordPage, load_page
from certradar.domain.cert_numbers import get_number_family
from certradar.domain.search.conditions import ModelIn
from certradar.domain.search.cursors import RecordCursor
from certradar.domain.search.filters import SearchFilters
from certradar.domain.search.hangul import switch_keyboard_layout
from certradar.domain.search.numbers import extract_numbers, list_model_prefixes
from certradar.domain.search.query import parse_query, resolve_query
from certradar.domain.search.selection import Selection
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
        self.query = resolve_query(text, self._vocabulary, self._finder.has_match)

    def load_page(self, sort: SearchSort, limit: int, cursor: str | None) -> RecordPage:
        return load_page(
            self._session,
            self._finder,
            list_tiers(self.query, sort),
            self._narrow_filters(),
            limit=limit,
            exact_matches=self._numbers.exact,
            cursor=RecordCursor.decode(cursor) if cursor else None,
        )

    def count_records(self, limit: int) -> int:
        """Return the number of records on all pages together, or `limit` if there are more."""
        selection = Selection(self.query.condition, self._narrow_filters())
        return min(len(self._numbers.exact) + self._finder.count_matches(selection, limit), limit)

    def list_similar_records(self) -> Sequence[Certification]:
        """Return the look-alikes of a number, or else the models that a retail code starts with."""
        if self._numbers.look_alikes:
            return self._numbers.look_alikes[:MAX_SIMILAR_COUNT]
        if models := list_model_prefixes(self._text):
            ids = self._finder.list_ids(Selection(ModelIn(tuple(models))), MAX_SIMILAR_COUNT)
            return list_certifications_by_id(self._session, ids)
        return []

    def suggest_query(self) -> str | None:
        """Return the text under the other keyboard layout, if a search for it finds a record."""
        text = switch_keyboard_layout(self._text)
        if text is None or not self.query.words:
            return None
        query = parse_query(text, self._vocabulary)
        selection = Selection(query.condition, self._filters)
        return text if query.words and self._finder.count_matches(selection, limit=1) else None

    def list_unlinked_recalls(self) -> Sequence[Recall]:
        """Return the recalls of a typed number that has no record to show them on."""
        if self.cert_number is None or self._numbers.exact:
            return []
        return list_recalls(self._session, self.cert_number, get_number_family(self.cert_number))

    def _narrow_filters(self) -> SearchFilters:
        """Return the filters of the records that follow the exact matches."""
        filters = replace(
            self._filters, excluded_ids=tuple(record.id for record in self._numbers.exact)
        )
        return self._finder.narrow_filters(self.query.condition, filters)
