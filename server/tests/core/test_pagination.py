import pytest

from tests.support.callers import read_json
from tests.support.factories import create_matter


def test_cursor_continues_after_the_last_item(owner):
    for title in ["First", "Second", "Third"]:
        create_matter(owner, title=title, reference=title)
    first_page = read_json(owner.get("matters", params={"limit": 2}))

    second_page = read_json(owner.get("matters", params={"limit": 2, "cursor": first_page["nextCursor"]}))

    assert [matter["title"] for matter in second_page["items"]] == ["First"]


def test_full_last_page_has_no_cursor(owner):
    create_matter(owner)

    assert read_json(owner.get("matters", params={"limit": 1}))["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["not base64", "e30=", "WzEsMl0=", "bnVsbA==", "é"])
def test_malformed_cursor_is_refused(owner, cursor):
    assert owner.get("matters", params={"cursor": cursor}).json()["code"] == "invalid_cursor"
