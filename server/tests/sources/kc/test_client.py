import traceback
from datetime import date

import httpx
import pytest

from certradar.domain.enums import RecallType, Source
from certradar.domain.periods import DateRange
from certradar.sources.errors import SourceError, SourceRefusedError, SourceUnavailableError
from dev.stand_in import Fault
from tests.builders import TODAY, build_recall, build_record


def test_list_sends_one_request_for_each_day(stand_in, create_client):
    create_client(Source.KC).list_certified(DateRange(date(2026, 12, 31), date(2027, 1, 1)))

    assert [request.parameters for request in stand_in.requests] == [
        {"conditionKey": "certDate", "conditionValue": "20261231"},
        {"conditionKey": "certDate", "conditionValue": "20270101"},
    ]


def test_registered_list_finds_a_record_certified_earlier(stand_in, create_client):
    stand_in.put_records([build_record(cert_date=date(2026, 12, 1))], registered_date=TODAY)

    result = create_client(Source.KC).list_registered(DateRange(TODAY, TODAY))

    assert [record.cert_date for record in result.records] == [date(2026, 12, 1)]


def test_recalls_are_listed(stand_in, create_client):
    recall = build_recall(
        cert_numbers=("CB063R901-1001A", "CB063R901-1002"),
        recall_type=RecallType.RECOMMENDED,
        product_name="완구",
        hazard="질식 위험",
    )
    stand_in.put_recalls([recall])

    assert create_client(Source.KC).list_recalls().records == [recall]


def test_failing_recall_list_raises(stand_in, create_client):
    stand_in.set_fault(Source.KC, Fault.FAILING_RECALLS)

    with pytest.raises(SourceUnavailableError, match="KC recall list has resultCode 5000"):
        create_client(Source.KC).list_recalls()


def test_wrong_key_names_the_setting(create_client):
    with pytest.raises(SourceRefusedError, match="key was refused; check KC_API_KEY"):
        create_client(Source.KC, api_key="wrong-key").list_recalls()


def test_white_space_around_the_key_is_not_sent(stand_in, create_client):
    create_client(Source.KC, api_key=f" {stand_in.api_key}\n").list_recalls()

    assert stand_in.requests[0].headers["AuthKey"] == stand_in.api_key


@pytest.mark.parametrize("api_key", ["first\nsecond", "인증키"])
def test_unusable_key_is_refused_before_any_request(stand_in, create_client, api_key):
    with pytest.raises(SourceRefusedError, match="KC_API_KEY"):
        create_client(Source.KC, api_key=api_key).list_recalls()

    assert stand_in.requests == []


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(200, json={"resultCode": 4000, "resultMsg": "Bad key marker-key"}),
        httpx.Response(200, json={"resultCode": "marker-key"}),
        httpx.Response(200, text="<html>AuthKey: marker-key</html>"),
        httpx.Response(200, text="marker-key is unknown"),
        httpx.Response(302, headers={"Location": "/error?key=marker-key"}),
    ],
)
def test_error_omits_a_key_that_the_reply_repeats(create_client, response):
    client = create_client(Source.KC, lambda _: response, api_key="marker-key")

    with pytest.raises(SourceError) as error_info:
        client.list_recalls()

    assert "marker-key" not in "".join(traceback.format_exception(error_info.value))
