import pytest

from certradar.domain.cert_numbers import get_number_family


@pytest.mark.parametrize("cert_number", ["HU070001-24001A", "HU070001-24001ZB"])
def test_revision_letters_are_removed(cert_number):
    assert get_number_family(cert_number) == "HU070001-24001"


def test_number_without_revision_is_its_own_family():
    assert get_number_family("CB060R001-4001") == "CB060R001-4001"


def test_family_is_upper_case():
    assert get_number_family("cb060r001-4001a") == "CB060R001-4001"


def test_numeric_suffix_is_not_a_revision():
    assert get_number_family("ZU10001-24001-1A") == "ZU10001-24001-1"
