"""The aggregates that deltas maintain must equal a recount, after any history of writes."""

import random
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from certradar.database.maintenance import AGGREGATE_MODELS, rebuild_records
from certradar.database.models import Certification, RegisterSummary
from certradar.domain.enums import Source
from tests.builders import NOW, TODAY, build_record


@pytest.fixture(params=[1, 2, 3])
def _random_history(request, commit_records):
    """Store batches on several days in which numbers change company, date, category and country."""
    generator = random.Random(request.param)
    for days_ago in (250, 61, 60, 3, 0):
        now = NOW - timedelta(days=days_ago)
        records = [
            build_record(
                source=generator.choice(list(Source)),
                cert_number=f"N-{generator.randrange(40)}",
                cert_date=now.date() - timedelta(days=generator.randrange(200)),
                product_name=generator.choice(["완구", "전지", "노트북컴퓨터"]),
                company_name=generator.choice(
                    [None, "한빛(주)", "주식회사 한빛", f"업체{generator.randrange(30)}"]
                ),
                manufacturer=generator.choice([None, "Nuri Co., Ltd.", "NURI", "Garam"]),
                country_name=generator.choice([None, "중국", "한국"]),
            )
            for _ in range(50)
        ]
        commit_records(records, now=now)


def load_aggregates(session):
    return {
        model.__name__: set(
            session.execute(
                select(
                    *(column for column in model.__table__.columns if column.name != "computed_at")
                )
            )
        )
        for model in AGGREGATE_MODELS
    }


@pytest.mark.usefixtures("_random_history")
def test_aggregates_equal_a_rebuild(session_factory):
    with session_factory.begin() as session:
        maintained_aggregates = load_aggregates(session)

        list(rebuild_records(session, NOW))

        assert load_aggregates(session) == maintained_aggregates


@pytest.mark.usefixtures("_random_history")
def test_period_shares_equal_a_direct_count(session_factory, client):
    with session_factory() as session:
        in_period = Certification.cert_date > TODAY - timedelta(days=90)
        expected = Counter(session.scalars(select(Certification.category).where(in_period)))

    categories = client.get("/stats", params={"period": "3m"}).json()["categories"]

    assert {share["key"]: share["count"] for share in categories} == expected


def test_writer_that_began_yesterday_does_not_move_the_periods_back(
    session_factory, create_certification
):
    create_certification(now=NOW)

    create_certification(now=NOW - timedelta(days=1))

    with session_factory() as session:
        assert session.scalar(select(RegisterSummary.period_end_date)) == TODAY
