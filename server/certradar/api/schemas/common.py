"""The base model and the types that several resources share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_QUERY_LENGTH = 200
MAX_PAGE_SIZE = 100
DEFAULT_PAGE_SIZE = 30
MAX_LOOKUP_ID_COUNT = 100

# PostgreSQL cannot hold NUL in text.
ParameterText = Annotated[
    str, StringConstraints(max_length=MAX_QUERY_LENGTH, pattern=r"^[^\x00]*$")
]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorReply(ApiModel):
    detail: str


class Share(ApiModel):
    key: str = Field(description="A category, an ISO 3166 alpha-2 code, or `unknown`.")
    count: int
    share: float = Field(description="Percent of the total, rounded half up to one decimal.")


class ShareSlice(Share):
    """A donut slice. Keys under 3% are grouped in a last slice with the key `other`."""

    members: list[Share] = Field(description="What the `other` slice holds. Empty in the rest.")
