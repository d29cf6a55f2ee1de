import pytest
from sqlalchemy import inspect

from certradar.collector import imports
from certradar.collector.partitions import PROGRESS_PHASE
from certradar.collector.uploads import import_pending_uploads
from certradar.database.deferred_indexes import drop_indexes_if_empty
from certradar.database.models import Certification
from tests.collector.import_files import RECALL_HEADER, build_certification_lines

INDEX_NAMES = {index.name for index in Certification.__table__.indexes}


@pytest.fixture(autouse=True)
def _large_file_threshold(monkeypatch):
    monkeypatch.setattr(imports, "MIN_DEFERRED_INDEX_ROW_COUNT", 1)


@pytest.fixture
def load_index_names(engine):
    return lambda: {index["name"] for index in inspect(engine).get_indexes("certifications")}


@pytest.fixture
def load_index_names_during_import(import_lines, load_index_names):
    def load_index_names_during_import():
        names_by_phase = {}
        import_lines(
            build_certification_lines(3),
            lambda phase, *_counts: names_by_phase.setdefault(phase, load_index_names()),
        )
        return names_by_phase[PROGRESS_PHASE]

    return load_index_names_during_import


def test_first_load_stores_rows_without_the_token_index(load_index_names_during_import):
    assert "ix_certifications_search_tokens" not in load_index_names_during_import()


def test_import_keeps_the_indexes_of_stored_records(
    create_certification, load_index_names_during_import
):
    create_certification()

    assert load_index_names_during_import() == INDEX_NAMES


def test_first_load_ends_with_every_index(import_lines, load_index_names):
    import_lines(build_certification_lines(3))

    assert load_index_names() == INDEX_NAMES


def test_interrupted_first_load_ends_with_every_index(import_lines, load_index_names):
    def interrupt_storing(phase, *_counts):
        if phase == PROGRESS_PHASE:
            raise KeyboardInterrupt

    with pytest.raises(KeyboardInterrupt):
        import_lines(build_certification_lines(3), interrupt_storing)

    assert load_index_names() == INDEX_NAMES


def test_recall_import_builds_the_indexes_of_a_killed_first_load(
    session_factory, import_lines, load_index_names
):
    drop_indexes_if_empty(session_factory)

    import_lines([], header=RECALL_HEADER)

    assert load_index_names() == INDEX_NAMES


def test_worker_tick_builds_the_indexes_of_a_killed_first_load(
    session_factory, clock, load_index_names
):
    drop_indexes_if_empty(session_factory)

    import_pending_uploads(session_factory, clock)

    assert load_index_names() == INDEX_NAMES
