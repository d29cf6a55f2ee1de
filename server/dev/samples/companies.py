"""A Zipf-distributed pool of well-known brands and invented companies."""

from dataclasses import dataclass
from itertools import accumulate
from random import Random
from string import ascii_letters

from more_itertools import interleave_longest

from dev.samples.catalog import COMPANY_CATALOG, Factory, SampleCompany

# The name parts yield about 130,000 distinct names.
MAX_COMPANY_COUNT = 120_000
ZIPF_EXPONENT = 0.9
FOREIGN_COMPANY_SHARE = 0.12

_NAME_PARTS = COMPANY_CATALOG.name_parts


@dataclass(frozen=True, slots=True)
class CompanyPool:
    companies: list[SampleCompany]
    cumulative_weights: list[float]

    def draw_company(self, random: Random) -> SampleCompany:
        return random.choices(self.companies, cum_weights=self.cumulative_weights)[0]


def build_company_pool(seed: int, company_count: int) -> CompanyPool:
    if company_count > MAX_COMPANY_COUNT:
        raise ValueError(f"company_count must be at most {MAX_COMPANY_COUNT}, got {company_count}")
    random = Random(seed)
    invented_companies: dict[str, SampleCompany] = {}
    while len(invented_companies) + len(COMPANY_CATALOG.brands) < company_count:
        company = _invent_company(random)
        invented_companies.setdefault(company.spellings[0], company)
    companies = list(interleave_longest(COMPANY_CATALOG.brands, invented_companies.values()))
    weights = (rank**-ZIPF_EXPONENT for rank in range(2, len(companies) + 2))
    return CompanyPool(companies, list(accumulate(weights)))


def _invent_company(random: Random) -> SampleCompany:
    sector = random.choice(COMPANY_CATALOG.sectors)
    if random.random() < FOREIGN_COMPANY_SHARE:
        spellings = [_invent_foreign_name(random, "중국")]
        factories = [Factory(manufacturer=spellings[0], country="중국")]
    else:
        name = _join_parts(random, "korean_stems", "korean_infixes")
        name += random.choice(sector.name_suffixes)
        spellings = [f"(주){name}", f"주식회사 {name}"]
        countries = random.sample(sector.countries, 3)
        factories = [_invent_factory(random, spellings[0], country) for country in countries]
    products = random.sample(sector.products, 3)
    return SampleCompany(
        spellings=spellings,
        rra_code="".join(random.choices(ascii_letters, k=3)),
        factories=factories,
        model_templates={key: random.choice(COMPANY_CATALOG.model_templates) for key in products},
    )


def _invent_factory(random: Random, company_name: str, country: str) -> Factory:
    manufacturer = company_name if country == "한국" else _invent_foreign_name(random, country)
    return Factory(manufacturer=manufacturer, country=country)


def _invent_foreign_name(random: Random, country: str) -> str:
    name = _join_parts(random, "foreign_stems", "foreign_endings")
    trade = _join_parts(random, "foreign_trades")
    if country == "중국":
        return f"{_join_parts(random, 'foreign_cities')} {name} {trade} Co., Ltd."
    return f"{name} {trade} Ltd."


def _join_parts(random: Random, *part_names: str) -> str:
    return "".join(random.choice(_NAME_PARTS[part_name]) for part_name in part_names)
