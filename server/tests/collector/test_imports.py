from datetime import date

import pytest
from sqlalchemy import func, select

from certradar.collector import file_scan, partitions
from certradar.database.models import Recall
from certradar.domain.enums import Source, Status
from certradar.sources.errors import ImportFileError
from tests.builders import TODAY, build_recall, build_record
from tests.collector.import_files import (
    RECALL_HEADER,
    build_certification_line,
    build_certification_lines,
    format_recall_line,
)


def test_second_import_of_a_file_inserts_nothing(import_lines):
    lines = [build_certification_line("AB-1"), build_certification_line("AB-2")]

    runs = [import_lines(lines), import_lines(lines)]

    assert [(run.inserted, run.updated) for run in runs] == [(2, 0), (0, 2)]


def test_invalid_row_is_named_and_the_rest_are_stored(import_lines):
    run = import_lines(
        [build_certification_line("AB-1"), build_certification_line("AB-2", cert_date="")]
    )

    assert (run.inserted, run.rejected) == (1, 1)
    assert run.rejected_rows[0].startswith("line 3: cert_date")


def test_every_invalid_row_is_counted_and_the_first_100_are_named(import_lines):
    invalid_lines = [build_certification_line("AB-2", cert_date="")] * 150

    run = import_lines([build_certification_line("AB-1"), *invalid_lines])

    assert (run.fetched, run.rejected, len(run.rejected_rows)) == (151, 150, 100)


@pytest.mark.parametrize("partition_size", [1, 1000])
def test_last_row_with_the_latest_date_wins_at_any_partition_size(
    partition_size, monkeypatch, import_lines, list_certifications
):
    monkeypatch.setattr(file_scan, "MIN_PARTITION_SIZE", partition_size)

    import_lines(
        [
            build_certification_line("AB-1", cert_date="2021-05-01", company="A", status="반납"),
            build_certification_line("AB-1", cert_date="2021-05-01", company="B", status="적합"),
            build_certification_line("AB-1", cert_date="2021-01-01", company="C", status="반납"),
        ]
    )

    [stored] = list_certifications()
    assert (stored.company_name, stored.status) == ("B", Status.ACTIVE)


def test_aggregates_count_every_batch_of_a_partition(monkeypatch, import_lines, client):
    monkeypatch.setattr(partitions, "IMPORT_BATCH_SIZE", 7)

    import_lines(build_certification_lines(30))

    assert [item["totalCount"] for item in client.get("/companies").json()["items"]] == [3] * 10


def test_company_whose_spellings_are_in_several_partitions_counts_each_record_once(
    monkeypatch, import_lines, client
):
    monkeypatch.setattr(file_scan, "MIN_PARTITION_SIZE", 10)

    run = import_lines(
        [
            build_certification_line(f"AB-{index}", company=f"한빛(주){index}공장")
            for index in range(20)
        ]
    )

    (company,) = client.get("/companies").json()["items"]
    assert run.fetched == run.inserted == company["totalCount"] == 20


def test_file_with_a_fault_at_its_end_changes_nothing(import_lines, list_runs, list_cert_numbers):
    with pytest.raises(ImportFileError):
        import_lines([build_certification_line("AB-1"), 'AB-2,"unterminated'])

    assert (list_runs(), list_cert_numbers()) == ([], [])


def test_file_without_a_valid_row_is_an_error(import_lines):
    with pytest.raises(ImportFileError, match="no valid row; line 2: cert_date"):
        import_lines([build_certification_line("AB-1", cert_date="########")])


def test_old_file_does_not_overwrite_newer_live_data(
    stand_in, collect_source, import_lines, list_certifications
):
    record = build_record(cert_number="AB-1", cert_date=date(2021, 3, 2), agency_status="반납")
    stand_in.put_records([record], registered_date=TODAY)
    collect_source(Source.KC)

    import_lines([build_certification_line("AB-1", cert_date="2021-03-02", status="적합")])

    assert [stored.status for stored in list_certifications()] == [Status.CANCELLED]


def test_imported_record_does_not_count_as_new(import_lines, list_certifications):
    import_lines([build_certification_line("AB-1")])

    assert [stored.discovered_at for stored in list_certifications()] == [None]


def test_import_does_not_count_as_a_sync(import_lines, client):
    import_lines([build_certification_line("AB-1")])

    assert client.get("/home").json()["lastSyncedAt"] is None


def test_recall_from_the_file_and_from_the_api_is_stored_once(
    stand_in, collect_source, import_lines, session_factory
):
    recall = build_recall(
        cert_numbers=("CB999R001-7001",),
        publish_date=date(2021, 3, 2),
        product_name="완구",
        model_name="A-1",
        company_name="한빛상사",
    )
    stand_in.put_recalls([recall])

    run = import_lines([format_recall_line(recall)], header=RECALL_HEADER)
    collect_source(Source.KC)

    with session_factory() as session:
        assert (run.inserted, session.scalar(select(func.count(Recall.id)))) == (1, 1)
