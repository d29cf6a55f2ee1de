from datetime import date, timedelta

from certradar.domain.enums import Source
from certradar.domain.ids import build_company_id
from tests.builders import TODAY, build_record


def test_home_counts_today_and_this_week(client, commit_records):
    commit_records([build_record(source=Source.RRA, cert_date=TODAY) for _ in range(3)])
    commit_records([build_record(source=Source.KC, cert_date=TODAY) for _ in range(2)])
    commit_records([build_record(cert_date=TODAY - timedelta(days=4)) for _ in range(10)])

    home = client.get("/home").json()

    assert home["todayCounts"] == {"total": 5, "rra": 3, "kc": 2}
    assert home["weekCounts"]["total"] == 15


def test_company_charts_show_two_records_in_march_and_three_in_april(client, commit_records):
    cert_dates = [date(2026, 3, 10)] * 2 + [date(2026, 4, 10)] * 3
    commit_records([build_record(company_name="한빛전자", cert_date=day) for day in cert_dates])

    analysis = client.get(f"/companies/{build_company_id('한빛전자')}").json()

    bars = {bar["month"]: bar["kc"] for bar in analysis["monthly"] if bar["kc"]}
    assert bars == {"2026-03": 2, "2026-04": 3}
    assert analysis["cumulative"][-1]["count"] == 5


def test_ranking_of_25_companies_has_20_rows_in_descending_order(client, commit_records):
    commit_records(
        [build_record(company_name=f"업체{count}") for count in range(1, 26) for _ in range(count)]
    )

    top_companies = client.get("/stats").json()["topCompanies"]

    assert [company["count"] for company in top_companies] == list(range(25, 5, -1))
