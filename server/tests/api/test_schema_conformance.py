from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from sqlalchemy.orm import sessionmaker

from certradar.api.app import create_app
from certradar.api.routes.admin import AdminConfig
from certradar.domain.enums import Source
from certradar.domain.periods import Period, get_period_range
from dev.samples.history import generate_history
from tests.builders import TODAY, FakeClock

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def list_operations():
    app = create_app(sessionmaker(), FakeClock(), admin_config=AdminConfig("unused", Path()))
    paths = app.openapi()["paths"]
    return [(path, method) for path in paths for method in paths[path]]


@pytest.fixture
def schema(admin_app, commit_records, create_sync_run):
    commit_records(generate_history(1, get_period_range(Period.ONE_WEEK, TODAY)))
    for source in Source:
        create_sync_run(source=source)
    return schemathesis.openapi.from_asgi("/openapi.json", admin_app)


@pytest.mark.parametrize(("path", "method"), list_operations())
@seed(1)
@settings(max_examples=30, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_generated_request_gets_a_documented_reply(schema, admin_headers, path, method, data):
    operation = schema[path][method]
    case = data.draw(
        st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode])
    )

    case.call_and_validate(headers=admin_headers, checks=CHECKS)


# A generated id gives only 404.
@pytest.mark.parametrize(
    ("path", "id_attribute"), [("/certifications/{id}", "id"), ("/companies/{id}", "company_id")]
)
def test_stored_id_gets_a_documented_reply(
    schema, create_certification, create_recall, path, id_attribute
):
    certification = create_certification(company_name="(주)한빛전자")
    create_recall(cert_numbers=(certification.cert_number,))
    case = schema[path]["GET"].Case(path_parameters={"id": getattr(certification, id_attribute)})

    assert case.call_and_validate(checks=CHECKS).status_code == 200
