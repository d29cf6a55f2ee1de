"""The routes of RRA's conformity record search."""

from datetime import date
from http import HTTPStatus

from certradar.domain.enums import Source
from certradar.domain.periods import DateRange
from dev.stand_in import rra_pages
from dev.stand_in.messages import Fault, LoggedRequest, Reply
from dev.stand_in.register import Entry, Register

PATH_PREFIX = "/ko/license/"


def build_reply(request: LoggedRequest, register: Register, fault: Fault | None) -> Reply:
    if fault is Fault.REFUSAL:
        return Reply(status=HTTPStatus.FORBIDDEN)
    text = (
        rra_pages.ERROR_PAGE
        if fault is Fault.ERROR_REPLY
        else _render_route(request, register, fault)
    )
    if text is None:
        return Reply(status=HTTPStatus.NOT_FOUND)
    if fault is Fault.CHANGED_HEADER:
        text = text.replace("인증번호", "관리번호")
    is_detail = request.path.startswith(f"{PATH_PREFIX}A_b_popup")
    encoding, charset = ("utf-8", "UTF-8") if is_detail else ("cp949", "EUC-KR")
    body = text.encode(encoding, errors="xmlcharrefreplace")
    return Reply(body, {"Content-Type": f"text/html;charset={charset}"})


def _render_route(request: LoggedRequest, register: Register, fault: Fault | None) -> str | None:
    parameters = request.parameters
    match request.method, request.path.removeprefix(PATH_PREFIX):
        case "POST", "csv_down.do":
            entries = _search_entries(parameters, register)
            return rra_pages.render_csv(entries[:-1] if fault is Fault.COUNT_MISMATCH else entries)
        case "GET", "A_c_search_view.do":
            if not request.headers.get("Referer", "").endswith(f"{PATH_PREFIX}A_c_search.do"):
                return rra_pages.REFUSAL_PAGE
            entries = _search_entries(parameters, register)
            return rra_pages.render_list_page(entries, int(parameters["cpage"]))
        case "GET", "A_b_popup_keyno.do":
            return rra_pages.render_detail_page(
                register.get_entry(Source.RRA, parameters["key_no"])
            )
        case "GET", "A_b_popup.do":
            uid = int(parameters["app_no"])
            matches = (entry for entry in register.list_entries(Source.RRA) if entry.uid == uid)
            return rra_pages.render_detail_page(next(matches, None))
    return None


def _search_entries(parameters: dict[str, str], register: Register) -> list[Entry]:
    # Like the real site, a query without `category` finds nothing and reports no error.
    if "category" not in parameters:
        return []
    date_range = DateRange(
        date.fromisoformat(parameters["fromdate"]), date.fromisoformat(parameters["todate"])
    )
    entries = [
        entry for entry in register.list_entries(Source.RRA) if entry.record.cert_date in date_range
    ]
    return sorted(entries, key=lambda entry: entry.record.cert_date, reverse=True)
