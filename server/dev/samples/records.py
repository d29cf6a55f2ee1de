"""Generates sample certifications.

Each (day, index) pair has its own random generator. A record can therefore regenerate the earlier
record that it revises, or whose product it registers at the other agency.
"""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from random import Random

from certradar.domain.enums import RecordOrigin, Source
from certradar.domain.records import SourceRecord
from dev.samples import codes
from dev.samples.catalog import BRAND_SPELLINGS, PRODUCT_TYPES, Factory, SampleCompany
from dev.samples.companies import CompanyPool

REVISION_PROBABILITY = 0.3
COUNTERPART_PROBABILITY = 0.15
MISSING_FIELD_PROBABILITY = 0.04
ALTERNATE_SPELLING_PROBABILITY = 0.2
# Whole weeks, so that the earlier day has about as many records.
REVISION_INTERVAL = timedelta(weeks=13)
COUNTERPART_INTERVAL = timedelta(weeks=2)

_KC_STATUS_WEIGHTS = {
    "적합": 90,
    "기간만료": 4,
    "반납": 2,
    "안전인증취소": 2,
    "개선명령": 1,
    None: 0.3,
}
_CHANGE_REASONS = ["파생모델 추가", "부품 변경", "제조공장 주소 변경", "정격 표시 변경"]


@dataclass(frozen=True, slots=True)
class _Product:
    company: SampleCompany
    type_key: str
    model_name: str
    factory: Factory


def generate_day_records(
    seed: int, day: date, pool: CompanyPool, record_count: int
) -> list[SourceRecord]:
    """Return `record_count` records of both sources, with numbers that no other day uses."""
    if record_count > codes.MAX_DAY_RECORD_COUNT:
        raise ValueError(
            f"record_count must be at most {codes.MAX_DAY_RECORD_COUNT}, got {record_count}"
        )
    random = Random(f"{seed}/irregularities/{day}")
    records = (_generate_record(seed, day, index, pool)[1] for index in range(record_count))
    return [_add_irregularities(random, record) for record in records]


def _generate_record(
    seed: int, day: date, index: int, pool: CompanyPool
) -> tuple[_Product, SourceRecord]:
    random = Random(f"{seed}/record/{day}/{index}")
    if random.random() < REVISION_PROBABILITY:
        product, earlier = _generate_record(seed, day - REVISION_INTERVAL, index, pool)
        if earlier.source is Source.KC:
            return product, _build_revision(random, earlier, day)
    if random.random() < COUNTERPART_PROBABILITY:
        product, earlier = _generate_record(seed, day - COUNTERPART_INTERVAL, index, pool)
        for source in PRODUCT_TYPES[product.type_key].list_sources():
            if source is not earlier.source:
                return product, _build_record(random, product, source, day, index)
    product = _generate_product(random, pool.draw_company(random))
    source = random.choice(PRODUCT_TYPES[product.type_key].list_sources())
    return product, _build_record(random, product, source, day, index)


def _generate_product(random: Random, company: SampleCompany) -> _Product:
    type_key, template = random.choice(list(company.model_templates.items()))
    model_name = codes.generate_model_name(random, template)
    return _Product(company, type_key, model_name, random.choice(company.factories))


def _build_record(
    random: Random, product: _Product, source: Source, day: date, index: int
) -> SourceRecord:
    product_type = PRODUCT_TYPES[product.type_key]
    if source is Source.KC and product_type.kc:
        names, category, status = product_type.kc.names, product_type.kc.category, "적합"
        cert_number = codes.build_kc_number(product_type.kc.number_template, day, index)
    else:
        names, category = product_type.rra_names, None
        status, scheme = random.choice([("적합등록", "R-R"), ("적합인증", "R-C")])
        prefix = f"{scheme}-{product.company.rra_code}"
        cert_number = codes.build_rra_number(prefix, product.model_name, day, index)
    return SourceRecord(
        source=source,
        origin=RecordOrigin.DETAIL,
        cert_number=cert_number,
        cert_date=day,
        agency_status=status,
        product_name=random.choice(names),
        model_name=product.model_name,
        derived_models=codes.generate_derived_models(random, product.model_name),
        company_name=_draw_spelling(random, product.company),
        manufacturer=product.factory.manufacturer,
        country_name=product.factory.country,
        agency_category=category,
    )


def _draw_spelling(random: Random, company: SampleCompany) -> str:
    if random.random() < ALTERNATE_SPELLING_PROBABILITY:
        return random.choice(company.spellings)
    return company.spellings[0]


def _build_revision(random: Random, earlier: SourceRecord, day: date) -> SourceRecord:
    return replace(
        earlier,
        cert_number=codes.get_next_revision(earlier.cert_number),
        cert_date=day,
        change_reason=random.choice(_CHANGE_REASONS),
    )


def _add_irregularities(random: Random, record: SourceRecord) -> SourceRecord:
    """Give some KC records of invented companies an inactive status or missing fields."""
    if record.source is not Source.KC or record.company_name in BRAND_SPELLINGS:
        return record
    if random.random() < MISSING_FIELD_PROBABILITY:
        record = random.choice(
            [
                replace(record, manufacturer=None),
                replace(record, country_name=None),
                replace(record, model_name=None),
                replace(record, manufacturer=None, company_name=None),
            ]
        )
    (status,) = random.choices(list(_KC_STATUS_WEIGHTS), list(_KC_STATUS_WEIGHTS.values()))
    return replace(record, agency_status=status)
