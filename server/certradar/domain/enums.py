"""Closed value sets that the database and the API share."""

from enum import StrEnum, auto


class Source(StrEnum):
    RRA = "RRA"
    KC = "KC"


class Status(StrEnum):
    ACTIVE = auto()
    CHANGED = auto()
    CANCELLED = auto()


class StatusReason(StrEnum):
    AMENDED = auto()
    EXPIRED = auto()
    SANCTIONED = auto()
    UNKNOWN = auto()
    REVOKED = auto()
    SURRENDERED = auto()


class Category(StrEnum):
    PHONE = auto()
    TABLET = auto()
    LAPTOP = auto()
    COMPUTER = auto()
    WEARABLE = auto()
    AUDIO = auto()
    DISPLAY = auto()
    CAMERA = auto()
    NETWORK = auto()
    WIRELESS = auto()
    POWER = auto()
    BATTERY = auto()
    APPLIANCE = auto()
    LIGHTING = auto()
    ELECTRICAL_PART = auto()
    INDUSTRIAL = auto()
    VEHICLE = auto()
    TOY = auto()
    CHILDREN = auto()
    HOUSEHOLD = auto()
    OTHER = auto()


class RecordOrigin(StrEnum):
    """The most authoritative route by which a record was read."""

    FILE = auto()
    LIST = auto()
    DETAIL = auto()


class RecallType(StrEnum):
    ORDERED = auto()
    RECOMMENDED = auto()
    VOLUNTARY = auto()


class RunKind(StrEnum):
    DAILY = auto()
    HOURLY = auto()
    RECHECK = auto()
    BACKFILL = auto()
    IMPORT = auto()


class RunState(StrEnum):
    PENDING = auto()
    RUNNING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class StatScope(StrEnum):
    """A field by which the whole register's records are counted."""

    CATEGORY = auto()
    COUNTRY = auto()
    COMPANY = auto()


class CompanyScope(StrEnum):
    """A field by which one company's records are counted."""

    CATEGORY = auto()
    COUNTRY = auto()
    MANUFACTURER = auto()
    NAME = auto()


class TrendInterval(StrEnum):
    DAY = auto()
    WEEK = auto()
    YEAR = auto()
