import pytest


@pytest.fixture
def get_detail(client):
    return lambda certification: client.get(f"/certifications/{certification.id}").json()


def test_recall_that_arrives_after_the_record_marks_it(
    get_detail, create_certification, create_recall
):
    certification = create_certification(cert_number="CB063R9000-1001A")
    create_recall(cert_numbers=("CB063R9000-1001A",))

    assert get_detail(certification)["isRecalled"]


def test_recall_that_arrives_before_the_record_marks_it(
    get_detail, create_certification, create_recall
):
    create_recall(cert_numbers=("CB063R9000-1001A",))
    certification = create_certification(cert_number="CB063R9000-1001A")

    assert get_detail(certification)["isRecalled"]


def test_recall_of_the_bare_number_marks_its_revisions(
    get_detail, create_certification, create_recall
):
    create_recall(cert_numbers=("HU07123-17001",))

    assert get_detail(create_certification(cert_number="HU07123-17001B"))["isRecalled"]


def test_recall_of_another_revision_is_listed_without_marking_the_record(
    get_detail, create_certification, create_recall
):
    create_recall(cert_numbers=("CB063R9000-1001A",))

    detail = get_detail(create_certification(cert_number="CB063R9000-1001B"))

    assert (detail["isRecalled"], detail["recalls"]) == (False, [])
    assert [recall["certNumbers"] for recall in detail["otherRevisionRecalls"]] == [
        ["CB063R9000-1001A"]
    ]


def test_recall_is_never_linked_by_name(get_detail, create_certification, create_recall):
    create_recall(model_name="말랑 점토", company_name="새길무역")

    certification = create_certification(model_name="말랑 점토", company_name="새길무역")

    assert not get_detail(certification)["isRecalled"]


def test_recall_links_to_its_official_notice(get_detail, create_certification, create_recall):
    create_recall(recall_uid="2799", cert_numbers=("CB063R9000-1001",))

    (recall,) = get_detail(create_certification(cert_number="CB063R9000-1001"))["recalls"]

    assert recall["officialUrl"].endswith("/recall/ajax/recallBoard?recallUid=2799")
