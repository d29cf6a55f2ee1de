"""Devices store these ids, so a change to an expected value breaks users' saved items."""

from certradar.domain.enums import Source
from certradar.domain.ids import build_certification_id, build_company_id


def test_certification_id_is_stable():
    assert build_certification_id(Source.KC, "HU07123-17001A") == "d306a54af4978f74d2c3"


def test_company_id_is_stable():
    assert build_company_id("삼성전자") == "a13268f1c35f8868ade5"
