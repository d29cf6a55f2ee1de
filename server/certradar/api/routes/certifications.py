"""Certifications by id."""

from typing import Annotated

from fastapi import APIRouter

from certradar.api.context import Context
from certradar.api.lookups import ID_LIST_QUERY, NOT_FOUND_RESPONSES, PathId, get_row_or_404
from certradar.api.schemas.certifications import (
    CertificationDetail,
    CertificationItem,
    CertificationList,
)
from certradar.api.schemas.common import ParameterText
from certradar.database.certifications import (
    list_certifications_by_id,
    list_related_certifications,
    list_revisions,
)
from certradar.database.models import Certification
from certradar.database.recalls import list_family_recalls, list_recalls
from certradar.domain.enums import RecordOrigin
from certradar.domain.official_urls import build_record_url

router = APIRouter(tags=["certifications"])


@router.get("/certifications")
def list_certifications(
    context: Context, ids: Annotated[list[ParameterText], ID_LIST_QUERY]
) -> CertificationList:
    with context.session_factory() as session:
        return CertificationList(items=list_certifications_by_id(session, ids))


@router.get("/certifications/{id}", responses=NOT_FOUND_RESPONSES)
def get_certification(context: Context, certification_id: PathId) -> CertificationDetail:
    with context.session_factory() as session:
        certification = get_row_or_404(session, Certification, certification_id)
        number_family = certification.number_family
        recalls = list_recalls(session, certification.cert_number, number_family)
        family_recalls = list_family_recalls(session, number_family) if number_family else []
        return CertificationDetail(
            **dict(CertificationItem.model_validate(certification)),
            agency_status=certification.agency_status,
            agency_category=certification.agency_category,
            official_url=build_record_url(certification.source, certification.cert_number),
            is_from_file=certification.origin is RecordOrigin.FILE,
            recalls=recalls,
            other_revision_recalls=[recall for recall in family_recalls if recall not in recalls],
            revisions=list_revisions(session, certification),
            related_items=list_related_certifications(session, certification),
        )
