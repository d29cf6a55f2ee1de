"""Certification records."""

from datetime import date

from pydantic import AwareDatetime, Field

from certradar.api.schemas.common import ApiModel
from certradar.api.schemas.recalls import RecallItem
from certradar.domain.enums import Category, Source, Status, StatusReason


class CertificationItem(ApiModel):
    id: str
    source: Source
    cert_number: str
    product_name: str | None
    model_name: str | None
    derived_models: list[str]
    company_name: str | None
    company_id: str | None
    manufacturer: str | None
    country_of_origin: str | None = Field(description="ISO 3166 alpha-2.")
    category: Category
    cert_date: date
    status: Status
    status_reason: StatusReason | None
    is_recalled: bool
    collected_at: AwareDatetime = Field(description="When the record was first seen.")
    updated_at: AwareDatetime = Field(description="When the record was last seen.")
    discovered_at: AwareDatetime | None = Field(
        description="`collectedAt` if the record arrived as news; null if it was loaded as history."
    )


class CertificationList(ApiModel):
    items: list[CertificationItem]


class CertificationPage(CertificationList):
    next_cursor: str | None


class Revision(ApiModel):
    id: str
    cert_number: str
    cert_date: date
    change_reason: str | None
    status: Status
    status_reason: StatusReason | None
    is_recalled: bool


class CertificationDetail(CertificationItem):
    agency_status: str | None
    agency_category: str | None
    official_url: str
    is_from_file: bool = Field(description="The record is known only from an imported file.")
    recalls: list[RecallItem] = Field(description="The recalls behind `isRecalled`, newest first.")
    other_revision_recalls: list[RecallItem] = Field(
        description="Recalls that name only another revision of this number."
    )
    revisions: list[Revision] = Field(
        description="The number's family with this record, newest first. Empty if it is alone."
    )
    related_items: list[CertificationItem] = Field(
        description="The other agency's records with the same company and model."
    )
