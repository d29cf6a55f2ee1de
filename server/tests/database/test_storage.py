from datetime import timedelta
from random import Random

import pytest

from certradar.database.source_records import list_records_without_detail, load_stored_records
from certradar.domain.enums import RecordOrigin, RunKind, Source, Status
from certradar.domain.periods import DateRange
from certradar.domain.records import StoreCounts
from tests.builders import NOW, TODAY, build_record

NUMBER = "HU07123-17001A"
LATER = NOW + timedelta(hours=1)
YESTERDAY = TODAY - timedelta(days=1)


def test_stored_record_reads_back_unchanged(commit_records, session_factory):
    record = build_record(
        cert_number=NUMBER, model_name='12" \\ 패드 {a}', derived_models=("A,1", 'B"2')
    )

    commit_records([record])

    with session_factory() as session:
        assert load_stored_records(session, Source.KC, [NUMBER]) == {NUMBER: record}


def test_numbers_that_differ_in_case_are_two_records(commit_records):
    records = [build_record(cert_number="R-R-ZAt-Onew"), build_record(cert_number="R-R-ZAt-ONEW")]

    assert commit_records(records) == StoreCounts(inserted=2)


def test_one_number_from_both_sources_is_two_records(commit_records):
    records = [build_record(source=source, cert_number=NUMBER) for source in Source]

    assert commit_records(records) == StoreCounts(inserted=2)


def test_record_seen_again_counts_as_updated(commit_records):
    commit_records([build_record(cert_number=NUMBER)])

    assert commit_records([build_record(cert_number=NUMBER)]) == StoreCounts(updated=1)


def test_record_seen_again_moves_only_updated_at(create_certification):
    create_certification(cert_number=NUMBER, now=NOW)

    certification = create_certification(cert_number=NUMBER, now=LATER)

    assert (certification.collected_at, certification.updated_at) == (NOW, LATER)


def test_later_date_wins_within_a_batch(commit_records, session_factory):
    later_record = build_record(cert_number=NUMBER, cert_date=TODAY, model_name="NEW")
    earlier_record = build_record(cert_number=NUMBER, cert_date=YESTERDAY, model_name="OLD")

    commit_records([later_record, earlier_record])

    with session_factory() as session:
        assert load_stored_records(session, Source.KC, [NUMBER]) == {NUMBER: later_record}


def test_later_date_wins_across_batches(create_certification):
    create_certification(cert_number=NUMBER, cert_date=TODAY, model_name="NEW")

    certification = create_certification(cert_number=NUMBER, cert_date=YESTERDAY, model_name="OLD")

    assert (certification.cert_date, certification.model_name) == (TODAY, "NEW")


def test_omitted_value_keeps_the_stored_one(create_certification):
    create_certification(cert_number=NUMBER, manufacturer="Nuri", derived_models=("A1",))

    certification = create_certification(cert_number=NUMBER, model_name="NEW")

    assert (certification.manufacturer, certification.derived_models) == ("Nuri", ["A1"])


def test_omitted_status_keeps_the_stored_one(create_certification):
    create_certification(cert_number=NUMBER, agency_status="반납")

    assert create_certification(cert_number=NUMBER, agency_status=None).status is Status.CANCELLED


def test_kc_row_that_omits_the_importer_keeps_the_stored_one(create_certification):
    create_certification(cert_number=NUMBER, company_name="한빛상사", manufacturer="Nuri")

    certification = create_certification(
        cert_number=NUMBER, company_name="Nuri", manufacturer="Nuri"
    )

    assert certification.company_name == "한빛상사"


def test_kc_company_without_an_importer_follows_the_manufacturer(create_certification):
    create_certification(cert_number=NUMBER, company_name="Nuri", manufacturer="Nuri")

    certification = create_certification(
        cert_number=NUMBER, company_name="Garam", manufacturer="Garam"
    )

    assert certification.company_name == "Garam"


def test_manufacturer_longer_than_an_index_entry_is_stored(create_certification):
    manufacturer = Random(1).randbytes(2000).hex()

    certification = create_certification(company_name="한빛상사", manufacturer=manufacturer)

    assert certification.manufacturer == manufacturer


def test_record_without_company_name_has_no_company_id(create_certification):
    assert create_certification(company_name=None).company_id is None


def test_file_row_does_not_overwrite_a_live_record(create_certification):
    create_certification(cert_number=NUMBER, model_name="LIVE", now=NOW)

    certification = create_certification(
        cert_number=NUMBER, model_name="FILE", origin=RecordOrigin.FILE, now=LATER
    )

    assert (certification.model_name, certification.updated_at) == ("LIVE", NOW)


def test_file_row_of_a_live_record_is_not_counted(commit_records):
    commit_records([build_record(cert_number=NUMBER)])

    counts = commit_records([build_record(cert_number=NUMBER, origin=RecordOrigin.FILE)])

    assert counts == StoreCounts(inserted=0, updated=0)


def test_file_row_does_not_reactivate_a_record(create_certification):
    create_certification(cert_number=NUMBER, origin=RecordOrigin.FILE, agency_status="반납")

    certification = create_certification(
        cert_number=NUMBER, origin=RecordOrigin.FILE, agency_status="적합"
    )

    assert certification.status is Status.CANCELLED


def test_live_row_reactivates_a_record(create_certification):
    create_certification(cert_number=NUMBER, agency_status="개선명령")

    assert create_certification(cert_number=NUMBER, agency_status="적합").status is Status.ACTIVE


@pytest.mark.parametrize(
    ("kind", "expected"),
    [
        (RunKind.DAILY, NOW),
        (RunKind.RECHECK, NOW),
        (RunKind.BACKFILL, None),
        (RunKind.IMPORT, None),
    ],
)
def test_only_scheduled_runs_set_discovered_at(create_certification, kind, expected):
    assert create_certification(kind=kind, now=NOW).discovered_at == expected


def test_only_listed_records_lack_a_detail(commit_records, session_factory):
    listed_record = build_record(origin=RecordOrigin.LIST)
    commit_records([listed_record, build_record(origin=RecordOrigin.DETAIL)])

    with session_factory() as session:
        records = list_records_without_detail(session, Source.KC, DateRange(TODAY, TODAY))

    assert records == [listed_record]
