"""The declarative base and the column types that all tables share."""

import enum
from datetime import datetime
from typing import Annotated

from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

# Compared byte by byte, so that order and equality do not depend on the database's locale.
KeyText = Annotated[str, mapped_column(Text(collation="C"))]


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            list[str]: ARRAY(Text),
            datetime: DateTime(timezone=True),
            enum.Enum: Enum(
                enum.Enum, native_enum=False, length=32, values_callable=list_enum_values
            ),
        },
    )
