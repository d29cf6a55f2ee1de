from datetime import timedelta

from certradar.domain.enums import Source
from certradar.domain.periods import get_current_time, get_kst_date
from dev.stand_in import Fault
from tests.builders import build_recall, build_record


def build_kc_records_of_last_week():
    today = get_kst_date(get_current_time())
    return [build_record(cert_date=today - timedelta(days=offset)) for offset in range(7)]


def test_working_agency_passes_without_a_database(run_command, stand_in):
    stand_in.put_records(build_kc_records_of_last_week())
    stand_in.put_recalls([build_recall(product_name="완구")])

    result = run_command("check-sources --source KC", DATABASE_URL="")

    assert result.exit_code == 0
    assert [line.split()[:2] for line in result.stdout.splitlines()] == [["KC", "ok"]] * 4


def test_failure_of_one_agency_does_not_skip_the_other(run_command, stand_in):
    stand_in.set_fault(Source.RRA, Fault.REFUSAL)

    result = run_command("check-sources", KC_API_KEY="")

    assert result.exit_code == 1
    assert result.stdout.splitlines() == [
        "RRA  FAILED  RRA csv_down.do returned HTTP 403: the request was refused",
        "KC   FAILED  KC_API_KEY is not set",
    ]
