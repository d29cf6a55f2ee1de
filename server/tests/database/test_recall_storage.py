import pytest
from sqlalchemy import select, update

from certradar.database.models import Recall
from certradar.domain.records import StoreCounts

CLAY_RECALL = {
    "cert_numbers": ("CB063R9000-1001",),
    "company_name": "새길무역",
    "model_name": "말랑점토",
}


def load_recalls(session_factory):
    with session_factory() as session:
        return session.scalars(select(Recall)).all()


def test_recall_seen_again_counts_as_updated(create_recall):
    create_recall(recall_uid="7", **CLAY_RECALL)

    assert create_recall(recall_uid="7", **CLAY_RECALL) == StoreCounts(updated=1)


@pytest.mark.parametrize("recall_uids", [("7", None), (None, "7")], ids=["api first", "file first"])
def test_recall_from_both_routes_is_stored_once(create_recall, session_factory, recall_uids):
    for recall_uid in recall_uids:
        create_recall(recall_uid=recall_uid, **CLAY_RECALL)

    assert [recall.recall_uid for recall in load_recalls(session_factory)] == ["7"]


def test_omitted_recall_values_keep_the_stored_ones(create_recall, session_factory):
    create_recall(recall_uid="7", hazard="유해물질", cert_numbers=("CB063R9000-1001",))

    create_recall(recall_uid="7")

    (recall,) = load_recalls(session_factory)
    assert (recall.hazard, recall.cert_numbers) == ("유해물질", ("CB063R9000-1001",))


def test_corrected_recall_number_replaces_the_stored_one(create_recall, session_factory):
    create_recall(recall_uid="7", cert_numbers=("CB063R9000-1001",))

    create_recall(recall_uid="7", cert_numbers=("CB063R9000-1002",))

    assert load_recalls(session_factory)[0].cert_numbers == ("CB063R9000-1002",)


def test_file_recall_stored_under_other_normalization_rules_is_not_duplicated(
    create_recall, session_factory
):
    create_recall(recall_uid=None, model_name="Kid’s")
    with session_factory.begin() as session:
        session.execute(update(Recall).values(id="earlier-id"))

    counts = create_recall(recall_uid=None, model_name="Kid’s")

    assert (counts.inserted, counts.updated) == (0, 1)
