"""Maps an agency's status text to a status and its reason."""

from functools import lru_cache

from pydantic import BaseModel

from certradar.domain.data_files import load_data_file
from certradar.domain.enums import Source, Status, StatusReason
from certradar.domain.text import normalize_text


class _StatusRule(BaseModel, extra="forbid"):
    source: Source | None = None
    equals: tuple[str, ...] = ()
    ends_with: tuple[str, ...] = ()
    contains: tuple[str, ...] = ()
    status: Status
    reason: StatusReason | None = None

    def matches_text(self, source: Source, text: str) -> bool:
        return self.source in (None, source) and (
            text in self.equals
            or text.endswith(self.ends_with)
            or any(substring in text for substring in self.contains)
        )


_RULES = [_StatusRule(**rule) for rule in load_data_file("statuses.toml")["rules"]]


@lru_cache(maxsize=256)
def classify_status(
    source: Source, agency_status: str | None
) -> tuple[Status, StatusReason | None]:
    text = normalize_text(agency_status or "")
    for rule in _RULES:
        if rule.matches_text(source, text):
            return rule.status, rule.reason
    return Status.CHANGED, StatusReason.UNKNOWN
