import pytest


@pytest.fixture
def load_page(client):
    """Return the reply of `/search`."""

    def load_page(q="", **parameters):
        return client.get("/search", params={"q": q, **parameters}).raise_for_status().json()

    return load_page


@pytest.fixture
def find_values(load_page):
    """Return one field of the items on every page."""

    def find_values(field_name, q="", **parameters):
        page = load_page(q, **parameters)
        items = page["items"]
        while page["nextCursor"]:
            page = load_page(q, **parameters, cursor=page["nextCursor"])
            items += page["items"]
        return [item[field_name] for item in items]

    return find_values
