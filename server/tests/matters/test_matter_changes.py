from backsheet.matters import service
from tests.support.callers import read_json
from tests.support.factories import create_matter


def list_changes(caller, **params):
    return read_json(caller.get("matters/changes", params=params))


def test_changes_after_a_cursor_hold_only_the_edited_matter(owner):
    edited_matter, _ = create_matter(owner), create_matter(owner, title="Re Walsh")
    cursor = list_changes(owner)["cursor"]

    read_json(owner.patch(f"matters/{edited_matter['id']}", json={"status": "closed"}))

    [entry] = list_changes(owner, cursor=cursor)["items"]
    assert (entry["id"], entry["status"]) == (edited_matter["id"], "closed")


def test_cursor_stays_valid_while_nothing_changes(owner):
    create_matter(owner)
    cursor = list_changes(owner)["cursor"]

    assert list_changes(owner, cursor=cursor) == {"items": [], "cursor": cursor, "hasMore": False}


def test_pages_cover_matters_that_one_import_created_at_the_same_time(owner, monkeypatch):
    monkeypatch.setattr(service, "CHANGES_PAGE_SIZE", 2)
    read_json(owner.post("matters/imports", json={"text": "Client\nByrne\nWalsh\nNolan"}))

    first_page = list_changes(owner)
    last_page = list_changes(owner, cursor=first_page["cursor"])

    titles = [entry["title"] for entry in first_page["items"] + last_page["items"]]
    assert sorted(titles) == ["Byrne", "Nolan", "Walsh"]
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
