"""`POST /dev/publish`: changes what the stand-in publishes, then runs the real collector."""

from dataclasses import replace
from datetime import date
from ipaddress import ip_address

from fastapi import APIRouter, Depends, HTTPException, Request, status

from certradar.api.context import Context
from certradar.api.schemas.common import ApiModel
from certradar.database.engine import SessionFactory
from certradar.database.source_records import load_stored_records
from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.records import SourceRecord
from dev.environment import DevEnvironment
from dev.samples.recalls import build_recall

ACTIVE_STATUSES = {Source.KC: "적합", Source.RRA: "적합등록"}
CANCELLED_STATUS = "안전인증취소"


class NewRecord(ApiModel):
    source: Source
    cert_number: str
    product_name: str
    model_name: str
    company_name: str


class Publication(ApiModel):
    """Only KC publishes cancellations and recalls, so those take stored KC numbers."""

    new_records: tuple[NewRecord, ...] = ()
    cancelled_cert_numbers: tuple[str, ...] = ()
    recalled_cert_numbers: tuple[str, ...] = ()


def create_publishing_router(environment: DevEnvironment) -> APIRouter:
    router = APIRouter(tags=["dev"], dependencies=[Depends(_require_loopback_client)])

    @router.post("/dev/publish", status_code=status.HTTP_204_NO_CONTENT)
    def publish_changes(publication: Publication, context: Context) -> None:
        today = context.get_today()
        cancelled = _load_kc_records(context.session_factory, publication.cancelled_cert_numbers)
        recalled = _load_kc_records(context.session_factory, publication.recalled_cert_numbers)
        records = [
            *(_build_record(new_record, today) for new_record in publication.new_records),
            *(replace(record, agency_status=CANCELLED_STATUS) for record in cancelled),
        ]
        # With today's registration date, the daily run sees a change to an old record.
        environment.stand_in.put_records(records, registered_date=today)
        environment.stand_in.put_recalls([build_recall(record, today) for record in recalled])
        environment.collect_sources()

    return router


def _require_loopback_client(request: Request) -> None:
    # The dev API listens on every interface, for the phone.
    if not (request.client and ip_address(request.client.host).is_loopback):
        raise HTTPException(status.HTTP_403_FORBIDDEN, "Only a loopback client can publish")


def _load_kc_records(
    session_factory: SessionFactory, cert_numbers: tuple[str, ...]
) -> list[SourceRecord]:
    with session_factory() as session:
        records = load_stored_records(session, Source.KC, cert_numbers)
    if unknown_numbers := sorted(set(cert_numbers) - records.keys()):
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"Unknown KC numbers: {unknown_numbers}")
    return list(records.values())


def _build_record(new_record: NewRecord, today: date) -> SourceRecord:
    return SourceRecord(
        origin=RecordOrigin.DETAIL,
        cert_date=today,
        agency_status=ACTIVE_STATUSES[new_record.source],
        manufacturer=new_record.company_name,
        country_name="한국",
        **new_record.model_dump(),
    )
