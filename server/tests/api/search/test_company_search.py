import pytest

from tests.builders import build_record


def get_names(companies):
    return [company["name"] for company in companies]


@pytest.mark.parametrize("q", ["삼성", "삼", "ㅅㅅㅈㅈ", "Samsung", "삼성저", "전자 삼성"])
def test_company_list_matches_name_initials_and_alias(client, create_certification, q):
    create_certification(company_name="삼성전자(주)")
    create_certification(company_name="한빛전자")

    companies = client.get("/companies", params={"q": q}).json()["items"]

    assert get_names(companies) == ["삼성전자(주)"]


@pytest.mark.parametrize("q", ["주식회사 빛", "주식회사 ㅂ"])
def test_one_character_matches_after_another_legal_form(client, create_certification, q):
    create_certification(company_name="(주)빛")

    companies = client.get("/companies", params={"q": q}).json()["items"]

    assert get_names(companies) == ["(주)빛"]


def test_company_query_of_only_dashes_matches_nothing(client, create_certification):
    create_certification(company_name="한빛전자")

    assert client.get("/companies", params={"q": "--"}).json()["items"] == []


@pytest.mark.parametrize("q", ["", "한빛"])
def test_company_list_pages_through_equal_counts(client, commit_records, q):
    names = [f"한빛{index}호" for index in range(35)]
    commit_records([build_record(company_name=name) for name in names])

    first_page = client.get("/companies", params={"q": q}).json()
    last_page = client.get("/companies", params={"q": q, "cursor": first_page["nextCursor"]}).json()

    assert sorted(get_names(first_page["items"] + last_page["items"])) == sorted(names)
    assert last_page["nextCursor"] is None


def test_search_returns_the_three_largest_matching_companies(load_page, commit_records):
    record_counts = {"한빛상사": 1, "한빛전자": 4, "한빛무역": 2, "한빛조명": 3, "누리전자": 5}
    commit_records(
        [
            build_record(company_name=name)
            for name, count in record_counts.items()
            for _ in range(count)
        ]
    )

    assert get_names(load_page("한빛")["companies"]) == ["한빛전자", "한빛조명", "한빛무역"]


def test_company_outside_the_largest_is_found(load_page, commit_records, monkeypatch):
    monkeypatch.setattr("certradar.database.search.companies.LARGEST_COMPANY_COUNT", 1)
    names = ["한빛전자", "한빛전자", "한빛상사"]
    commit_records([build_record(company_name=name) for name in names])

    assert get_names(load_page("한빛")["companies"]) == ["한빛전자", "한빛상사"]


def test_initials_match_companies_and_no_records(load_page, create_certification):
    create_certification(company_name="삼성전자(주)")

    page = load_page("ㅅㅅㅈㅈ")

    assert get_names(page["companies"]) == ["삼성전자(주)"]
    assert page["items"] == []


def test_listing_without_text_returns_no_companies(load_page, create_certification):
    create_certification(company_name="한빛전자")

    assert load_page(period="today")["companies"] == []


def test_search_in_one_company_returns_no_companies(load_page, create_certification):
    record = create_certification(company_name="한빛전자")

    assert load_page("한빛", companyId=record.company_id)["companies"] == []
