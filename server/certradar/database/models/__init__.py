"""All tables. Importing this package registers them on `Base.metadata`."""

from certradar.database.models.base import Base
from certradar.database.models.certification import Certification
from certradar.database.models.company import Company, CompanyMonthly, CompanyShare
from certradar.database.models.recall import Recall, RecallNumber
from certradar.database.models.statistics import DailyStats, RegisterSummary, StatShare
from certradar.database.models.sync_run import SyncRun

__all__ = [
    "Base",
    "Certification",
    "Company",
    "CompanyMonthly",
    "CompanyShare",
    "DailyStats",
    "Recall",
    "RecallNumber",
    "RegisterSummary",
    "StatShare",
    "SyncRun",
]
