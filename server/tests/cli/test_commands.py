from datetime import date

import jwt
from sqlalchemy import func, select, update

from certradar.database.models import Certification
from certradar.database.models.search_columns import get_token_index_name
from certradar.domain.enums import Category
from certradar.domain.periods import get_current_time, get_kst_date
from tests.builders import build_record
from tests.collector.import_files import build_certification_line, write_csv


def test_collect_prints_the_counts(run_command, stand_in):
    stand_in.put_records([build_record(cert_date=get_kst_date(get_current_time()))])

    result = run_command("collect --source KC")

    assert result.exit_code == 0
    assert "1 read, 1 inserted, 0 updated, 0 rejected" in result.stdout


def test_import_prints_the_counts_and_names_rejected_rows(run_command, tmp_path):
    write_csv(tmp_path / "kc.csv", map(build_certification_line, ["AB-1", "AB-1", "", "AB-2"]))

    result = run_command("import kc.csv")

    assert result.exit_code == 0
    assert "Rejected line 4: cert_number" in result.stdout
    assert "KC kc.csv: 4 read, 2 inserted, 0 updated, 1 rejected\n1 skipped" in result.stdout


def test_import_names_only_the_first_100_rejected_rows(run_command, tmp_path):
    write_csv(tmp_path / "kc.csv", map(build_certification_line, ["AB-1", *[""] * 103]))

    result = run_command("import kc.csv")

    assert result.stdout.count("Rejected line") == 100
    assert "Rejected 3 more rows" in result.stdout


def test_backfill_prints_its_progress_and_counts(run_command, stand_in):
    stand_in.put_records([build_record(cert_date=date(2020, 3, 2))])

    result = run_command("backfill --source KC --from 2020-03-01 --to 2020-03-02")

    assert result.exit_code == 0
    assert "2/2" in result.stdout
    assert "KC 2020-03-01 to 2020-03-02: 2 read, 1 inserted, 1 updated" in result.stdout


def test_rebuild_applies_the_current_rules(
    run_command, create_certification, session_factory, list_certifications
):
    create_certification(product_name="완구")
    with session_factory.begin() as session:
        session.execute(update(Certification).values(category=Category.OTHER))

    result = run_command("rebuild")

    assert result.exit_code == 0
    assert list_certifications()[0].category is Category.TOY


def test_rebuild_leaves_no_pending_search_index_entries(
    run_command, create_certification, session_factory
):
    create_certification(product_name="완구")

    run_command("rebuild")

    index = func.to_regclass(get_token_index_name("certifications"))
    with session_factory() as session:
        assert session.scalar(select(func.gin_clean_pending_list(index))) == 0


def test_create_token_prints_a_token_that_expires_after_the_given_hours(run_command):
    result = run_command("create-token --hours 5", ADMIN_TOKEN_SECRET="test-secret-" * 3)

    claims = jwt.decode(result.stdout.strip(), options={"verify_signature": False})
    assert round((claims["exp"] - get_current_time().timestamp()) / 3600) == 5
