"""The certifications table."""

from datetime import date, datetime

from sqlalchemy import Index, exists, or_, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from certradar.database.models.base import Base, KeyText
from certradar.database.models.recall import RecallNumber
from certradar.database.models.search_columns import CertificationSearchColumns, build_token_index
from certradar.domain.enums import Category, RecordOrigin, Source, Status, StatusReason


class Certification(CertificationSearchColumns, Base):
    __tablename__ = "certifications"
    __table_args__ = (
        Index(None, "cert_date", "id"),
        Index(None, "company_id", "cert_date", "id"),
        Index(None, "number_family", postgresql_where=text("number_family IS NOT NULL")),
        Index(None, "product_key"),
        Index(None, "discovered_at", postgresql_where=text("discovered_at IS NOT NULL")),
        Index(None, "surfaced_date", "cert_date", "id", postgresql_where=text("is_major_brand")),
        build_token_index("certifications"),
    )

    # A hash of (source, cert_number), which makes that pair unique.
    id: Mapped[KeyText] = mapped_column(primary_key=True)

    # The agency's values: one column per field of `SourceRecord`.
    source: Mapped[Source]
    origin: Mapped[RecordOrigin]
    cert_number: Mapped[KeyText] = mapped_column()
    cert_date: Mapped[date]
    agency_status: Mapped[str | None]
    product_name: Mapped[str | None]
    model_name: Mapped[str | None]
    derived_models: Mapped[list[str]]
    company_name: Mapped[str | None]
    manufacturer: Mapped[str | None]
    country_name: Mapped[str | None]
    agency_category: Mapped[str | None]
    change_reason: Mapped[str | None]

    # The collection history: see `StoredRecord`.
    is_amended: Mapped[bool]
    collected_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    discovered_at: Mapped[datetime | None]

    # Derived from the columns above: see `Classification`.
    status: Mapped[Status]
    status_reason: Mapped[StatusReason | None]
    category: Mapped[Category]
    country_of_origin: Mapped[str | None]
    company_id: Mapped[KeyText | None]
    is_major_brand: Mapped[bool]
    number_family: Mapped[KeyText | None] = mapped_column()
    product_key: Mapped[KeyText | None]
    surfaced_date: Mapped[date]

    # Evaluated on read, so the result is the same whether the record or its recall arrives first.
    is_recalled: Mapped[bool] = column_property(
        # With OR inside one EXISTS, PostgreSQL would scan a small recall table for each record.
        or_(*map(exists().where, RecallNumber.list_number_conditions(cert_number, number_family)))
    )
