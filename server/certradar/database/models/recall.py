"""KC recalls and the certification numbers that they name."""

from datetime import date

from sqlalchemy import ColumnElement, ForeignKey, SQLColumnExpression, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from certradar.database.models.base import Base, KeyText
from certradar.domain.enums import RecallType
from certradar.domain.official_urls import build_recall_url


class RecallNumber(Base):
    __tablename__ = "recall_numbers"

    recall_id: Mapped[KeyText] = mapped_column(
        ForeignKey("recalls.id", ondelete="CASCADE"), primary_key=True
    )
    cert_number: Mapped[KeyText] = mapped_column(primary_key=True, index=True)
    number_family: Mapped[KeyText] = mapped_column(index=True)

    @classmethod
    def list_number_conditions(
        cls,
        cert_number: SQLColumnExpression[str] | str,
        number_family: SQLColumnExpression[str | None] | str | None,
    ) -> list[ColumnElement[bool]]:
        """Match `cert_number` or its bare `number_family`. Another revision is another product."""
        return [cls.cert_number == func.upper(cert_number), cls.cert_number == number_family]


class Recall(Base):
    __tablename__ = "recalls"

    id: Mapped[KeyText] = mapped_column(primary_key=True)
    recall_uid: Mapped[str | None]
    publish_date: Mapped[date]
    recall_type: Mapped[RecallType | None]
    product_name: Mapped[str | None]
    model_name: Mapped[str | None]
    company_name: Mapped[str | None]
    defect: Mapped[str | None]
    hazard: Mapped[str | None]
    remedy: Mapped[str | None]

    numbers: Mapped[list[RecallNumber]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=RecallNumber.cert_number
    )

    @property
    def cert_numbers(self) -> tuple[str, ...]:
        return tuple(number.cert_number for number in self.numbers)

    @property
    def official_url(self) -> str:
        return build_recall_url(self.recall_uid)
