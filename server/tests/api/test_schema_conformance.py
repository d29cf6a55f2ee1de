import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from certradar.domain.enums import Source
from certradar.domain.periods import Period, get_period_range
from dev.samples.history import generate_history
from tests.builders import TODAY

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def api_schema(admin_app, commit_records, create_certification, create_recall, create_sync_run):
    commit_records(generate_history(1, get_period_range(Period.ONE_WEEK, TODAY)))
    certification = create_certification(company_name="(주)한빛전자")
    create_recall(cert_numbers=(certification.cert_number,))
    for source in Source:
        create_sync_run(source=source)
    # Generated ids give only 404, so each lookup also gets a stored id as its example.
    stored_ids = {"certifications": certification.id, "companies": certification.company_id}
    for path, operations in admin_app.openapi()["paths"].items():
        if path.endswith("}"):
            operations["get"]["parameters"][0]["example"] = stored_ids[path.split("/")[1]]
    return schemathesis.openapi.from_asgi("/openapi.json", admin_app)


schema = schemathesis.pytest.from_fixture("api_schema")


@schema.parametrize()
@settings(max_examples=25, derandomize=True, suppress_health_check=list(HealthCheck))
def test_reply_conforms_to_the_schema(case, admin_headers):
    case.call_and_validate(headers=admin_headers, checks=CHECKS)
