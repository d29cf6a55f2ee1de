"""Generates sample recalls of sample certifications."""

from collections.abc import Iterable
from datetime import date, timedelta
from random import Random

from certradar.domain.enums import RecallType, Source
from certradar.domain.records import SourceRecall, SourceRecord
from dev.samples.catalog import BRAND_SPELLINGS, RECALL_NOTICES

RECALL_PROBABILITY = 0.02
MAX_RECALL_DELAY_DAY_COUNT = 60


def generate_recalls(seed: int, records: Iterable[SourceRecord], today: date) -> list[SourceRecall]:
    """Recall some KC records of invented companies, and return what is published by `today`."""
    recalls = []
    for record in records:
        if record.source is not Source.KC or record.company_name in BRAND_SPELLINGS:
            continue
        random = Random(f"{seed}/recall/{record.cert_number}")
        publish_date = record.cert_date + timedelta(random.randint(1, MAX_RECALL_DELAY_DAY_COUNT))
        if random.random() < RECALL_PROBABILITY and publish_date <= today:
            recalls.append(build_recall(record, publish_date))
    return recalls


def build_recall(record: SourceRecord, publish_date: date) -> SourceRecall:
    random = Random(record.cert_number)
    category = record.agency_category or ""
    notice = next(item for item in RECALL_NOTICES if category.startswith(item.category_prefix))
    return SourceRecall(
        recall_uid=str(random.randrange(10**9)),
        publish_date=publish_date,
        cert_numbers=(record.cert_number,),
        recall_type=random.choice(list(RecallType)),
        product_name=record.product_name,
        model_name=record.model_name,
        company_name=record.company_name,
        defect=notice.defect,
        hazard=notice.hazard,
        remedy=notice.remedy,
    )
