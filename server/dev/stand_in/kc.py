"""SafetyKorea's open API."""

import json
from http import HTTPStatus

from certradar.domain.cert_numbers import get_number_family
from certradar.domain.enums import RecallType, Source
from certradar.domain.records import SourceRecall
from certradar.sources.rows import parse_iso_date
from dev.stand_in.messages import Fault, LoggedRequest, Reply
from dev.stand_in.register import Entry, Register

PATH_PREFIX = "/openapi/api/"
API_KEY = "stand-in-kc-api-key"

_RECALL_TYPE_NAMES = {
    RecallType.ORDERED: "명령에따른리콜",
    RecallType.RECOMMENDED: "권고에따른리콜",
    RecallType.VOLUNTARY: "자발적리콜",
    None: None,
}


def build_reply(request: LoggedRequest, register: Register, fault: Fault | None) -> Reply:
    if fault is Fault.REFUSAL or request.headers.get("AuthKey") != API_KEY:
        return Reply(status=HTTPStatus.FOUND, headers={"Location": "/error"})
    match request.path.removeprefix(PATH_PREFIX), fault:
        case (_, Fault.ERROR_REPLY) | ("recall/recallList.json", Fault.FAILING_RECALLS):
            envelope: dict[str, object] = {"resultCode": "5000", "resultMsg": "Server error."}
        case "cert/certificationList.json", _:
            envelope = _build_envelope(_list_certifications(request.parameters, register))
        case "cert/certificationDetail.json", _:
            envelope = _build_envelope(_find_detail(request.parameters, register))
        case "recall/recallList.json", _:
            envelope = _build_envelope(list(map(_format_recall, register.list_recalls())))
        case _:
            return Reply(status=HTTPStatus.NOT_FOUND)
    text = json.dumps(envelope, ensure_ascii=False)
    if fault is Fault.CHANGED_HEADER:
        text = text.replace('"certNum":', '"certNo":')
    return Reply(text.encode(), {"Content-Type": "application/json;charset=UTF-8"})


def _build_envelope(result_data: object) -> dict[str, object]:
    if result_data is None:
        return {"resultCode": "2004", "resultMsg": "No data."}
    return {"resultCode": 2000, "resultMsg": "Success.", "resultData": result_data}


def _list_certifications(parameters: dict[str, str], register: Register) -> list[object]:
    entries = register.list_entries(Source.KC)
    day = parse_iso_date(parameters.get("conditionValue", ""))
    # Like the real API, any other conditionKey returns the whole register.
    if parameters.get("conditionKey") == "certDate":
        entries = [entry for entry in entries if entry.record.cert_date == day]
    elif parameters.get("conditionKey") == "signDate":
        entries = [entry for entry in entries if entry.registered_date == day]
    return list(map(_format_certification, entries))


def _find_detail(parameters: dict[str, str], register: Register) -> dict[str, object] | None:
    entry = register.get_entry(Source.KC, parameters.get("certNum", ""))
    if entry is None:
        return None
    return _format_certification(entry) | {
        "derivationModels": entry.record.derived_models,
        "certificationImageUrls": [],
        "factories": [],
        "similarCertifications": [],
    }


def _format_certification(entry: Entry) -> dict[str, object]:
    record = entry.record
    is_imported = record.company_name != record.manufacturer
    return {
        "certUid": entry.uid,
        "certOrganName": None,
        "certNum": record.cert_number,
        "certState": record.agency_status,
        "certDiv": None,
        "certDate": f"{record.cert_date:%Y%m%d}",
        "certChgDate": None,
        "certChgReason": record.change_reason,
        "firstCertNum": get_number_family(record.cert_number),
        "productName": record.product_name,
        "brandName": "",
        "modelName": record.model_name,
        "categoryName": record.agency_category,
        "importDiv": "수입" if is_imported else "제조",
        "makerName": record.manufacturer or "-",
        "makerCntryName": record.country_name,
        "importerName": record.company_name if is_imported else None,
        "remark": None,
        "signDate": f"{entry.registered_date:%Y%m%d}",
    }


def _format_recall(recall: SourceRecall) -> dict[str, object]:
    return {
        "recallUid": recall.recall_uid,
        "recallProductName": recall.product_name,
        "recallBrandName": None,
        "recallModelName": recall.model_name,
        "recallTypeName": _RECALL_TYPE_NAMES[recall.recall_type],
        "recallMeans": None,
        "recallCmpnyName": recall.company_name,
        "certNum": "<br>".join(recall.cert_numbers) or "-",
        "categoryName": None,
        "makerName": None,
        "makingCntryName": None,
        "publishDate": f"{recall.publish_date:%Y%m%d}",
        "harmDscr": recall.defect,
        "accidentCaseDscr": recall.hazard,
        "publishActionDscr": recall.remedy,
    }
