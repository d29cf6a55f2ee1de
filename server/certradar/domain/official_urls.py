"""Links to the agencies' own pages, which the app opens in a browser."""

from urllib.parse import quote

from certradar.domain.enums import Source

_RECORD_URL_PREFIXES = {
    Source.RRA: "https://www.rra.go.kr/ko/license/A_b_popup_keyno.do?key_no=",
    Source.KC: "https://www.safetykorea.kr/search/searchPop?certNum=",
}
_RECALL_BOARD_URL = "https://www.safetykorea.kr/recall/recallBoard"
_RECALL_URL_PREFIX = "https://www.safetykorea.kr/recall/ajax/recallBoard?recallUid="


def build_record_url(source: Source, cert_number: str) -> str:
    return _RECORD_URL_PREFIXES[source] + quote(cert_number, safe="")


def build_recall_url(recall_uid: str | None) -> str:
    """Return the recall's notice, or the recall board when `recall_uid` is None."""
    if recall_uid is None:
        return _RECALL_BOARD_URL
    return _RECALL_URL_PREFIX + quote(recall_uid, safe="")
