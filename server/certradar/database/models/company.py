"""Companies and their aggregates. Every row is derived from the certifications table."""

from datetime import date

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from certradar.database.models.base import Base, KeyText
from certradar.database.models.search_columns import SearchColumns, build_token_index
from certradar.domain.enums import CompanyScope, Source


class Company(SearchColumns, Base):
    __tablename__ = "companies"
    __table_args__ = (Index(None, "total_count", "id"), build_token_index("companies"))

    id: Mapped[KeyText] = mapped_column(primary_key=True)
    name: Mapped[KeyText]
    normalized_name: Mapped[str]
    total_count: Mapped[int]
    rra_count: Mapped[int]
    kc_count: Mapped[int]
    first_cert_date: Mapped[date]
    last_cert_date: Mapped[date]


class CompanyMonthly(Base):
    __tablename__ = "company_monthly"

    company_id: Mapped[KeyText] = mapped_column(primary_key=True)
    month: Mapped[KeyText] = mapped_column(primary_key=True)
    source: Mapped[Source] = mapped_column(primary_key=True)
    count: Mapped[int]


class CompanyShare(Base):
    """The number of a company's records that have the value `key` in `scope`."""

    __tablename__ = "company_shares"

    company_id: Mapped[KeyText] = mapped_column(primary_key=True)
    scope: Mapped[CompanyScope] = mapped_column(primary_key=True)
    key: Mapped[KeyText] = mapped_column(primary_key=True)
    # Names are counted per spelling, with the normalized name as `key`. Empty in other scopes.
    spelling: Mapped[KeyText] = mapped_column(primary_key=True)
    count: Mapped[int]
