from datetime import date

import pytest

from certradar.domain.enums import RecordOrigin, Source


def test_detail_holds_the_agency_values(client, create_certification):
    certification = create_certification(
        agency_status="기간만료", agency_category="어린이>완구", derived_models=("A1", "A2")
    )

    detail = client.get(f"/certifications/{certification.id}").json()

    assert (detail["agencyStatus"], detail["agencyCategory"], detail["derivedModels"]) == (
        "기간만료",
        "어린이>완구",
        ["A1", "A2"],
    )


def test_official_url_percent_encodes_the_number(client, create_certification):
    certification = create_certification(source=Source.RRA, cert_number="TE-A35/K016")

    detail = client.get(f"/certifications/{certification.id}").json()

    assert detail["officialUrl"].endswith("/A_b_popup_keyno.do?key_no=TE-A35%2FK016")


@pytest.mark.parametrize(
    ("origin", "expected"), [(RecordOrigin.FILE, True), (RecordOrigin.LIST, False)]
)
def test_detail_tells_whether_the_record_is_known_only_from_a_file(
    client, create_certification, origin, expected
):
    certification = create_certification(origin=origin)

    assert client.get(f"/certifications/{certification.id}").json()["isFromFile"] is expected


def test_each_revision_has_its_own_status(client, create_certification):
    first = create_certification(
        cert_number="CB063R9000-1001", cert_date=date(2021, 3, 2), agency_status="기간만료"
    )
    create_certification(
        cert_number="CB063R9000-1001A", cert_date=date(2021, 9, 14), agency_status="적합"
    )
    create_certification(cert_number="CB063R9000-10011")

    revisions = client.get(f"/certifications/{first.id}").json()["revisions"]

    assert [(revision["certNumber"], revision["statusReason"]) for revision in revisions] == [
        ("CB063R9000-1001A", None),
        ("CB063R9000-1001", "expired"),
    ]


def test_number_without_other_revisions_lists_none(client, create_certification):
    certification = create_certification(cert_number="HU07123-17001A")

    assert client.get(f"/certifications/{certification.id}").json()["revisions"] == []


def test_related_items_are_from_the_other_agency_with_the_same_company_and_model(
    client, create_certification
):
    certification = create_certification(
        source=Source.KC, company_name="한빛(주)", model_name="TA-45"
    )
    related = create_certification(source=Source.RRA, company_name="(주)한빛", model_name="ta 45")
    create_certification(source=Source.KC, company_name="한빛(주)", model_name="TA-45")
    create_certification(source=Source.RRA, company_name="새길무역", model_name="TA-45")

    related_items = client.get(f"/certifications/{certification.id}").json()["relatedItems"]

    assert [item["id"] for item in related_items] == [related.id]


def test_unknown_certification_id_is_404(client):
    assert client.get("/certifications/unknown").status_code == 404


def test_id_with_nul_is_422(client):
    assert client.get("/certifications/a%00b").status_code == 422


def test_lookup_leaves_out_unknown_ids(client, create_certification):
    certification = create_certification()

    response = client.get("/certifications", params={"id": [certification.id, "unknown"]})

    assert [item["id"] for item in response.json()["items"]] == [certification.id]


def test_lookup_of_more_than_100_ids_is_422(client):
    assert client.get("/certifications", params={"id": list(range(101))}).status_code == 422
