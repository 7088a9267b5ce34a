from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.callers import read_json
from tests.support.factories import create_matter

TEXT = "Matter,Client,Reference\nRe Walsh,Áine Walsh,WAL/3\nDPP v Nolan,Seán Nolan,\nRe Nobody,,"


def post_import(caller, text, path="matters/imports"):
    """Return the outcome of each row."""
    return [row["outcome"] for row in read_json(caller.post(path, json={"text": text}))["rows"]]


def list_matters(caller, **params):
    return read_json(caller.get("matters", params=params))["items"]


def test_preview_reports_each_row_and_saves_nothing(clerk):
    assert post_import(clerk, TEXT, "matters/import-previews") == ["new", "new", "invalid"]
    assert list_matters(clerk) == []


def test_imported_matter_is_searchable_and_has_a_folder_path(clerk):
    post_import(clerk, TEXT)

    assert [matter["folderPath"] for matter in list_matters(clerk, query="aine")] == ["Áine Walsh/WAL-3"]


def test_leading_empty_column_keeps_cells_under_their_headings(owner):
    post_import(owner, "\tMatter\tClient\n\tRe Walsh\tÁine Walsh")

    assert list_matters(owner)[0]["clientName"] == "Áine Walsh"


def test_second_import_creates_no_duplicates(owner):
    post_import(owner, TEXT)

    assert post_import(owner, TEXT) == ["duplicate", "duplicate", "invalid"]
    assert len(list_matters(owner)) == 2


def test_concurrent_imports_create_no_duplicates(owner, clerk):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda caller: post_import(caller, TEXT), [owner, clerk] * 3))

    assert len(list_matters(owner)) == 2


@pytest.mark.parametrize(
    ("row", "expected_outcome"),
    [
        ("RE WALSH,Aine Walsh,wal-3,", "duplicate"),
        ("Estate of Walsh,Áine Walsh,WAL/3,", "duplicate"),
        ("Re Walsh,Áine Walsh,,", "duplicate"),
        ("Re Walsh,Áine Walsh,WAL/4,", "new"),
        ("Re Walsh,Áine Walsh,,2025/2 P", "new"),
        ("Walsh v Revenue,Áine Walsh,,", "new"),
        ("DPP v Nolan,Seán Nolan,WAL/3,", "invalid"),
    ],
)
def test_row_is_compared_with_existing_matters(owner, row, expected_outcome):
    create_matter(
        owner, title="Re Walsh", clientName="Áine Walsh", reference="WAL/3", recordNumber="2024/1 P"
    )

    assert post_import(owner, f"Matter,Client,Ref,Record no\n{row}") == [expected_outcome]


def test_repeated_row_in_one_paste_is_imported_once(owner):
    assert post_import(owner, "Client\nÁine Walsh\naine walsh") == ["new", "duplicate"]


def test_matters_of_another_workspace_are_not_duplicates(owner, other_owner):
    post_import(other_owner, TEXT)

    assert post_import(owner, TEXT) == ["new", "new", "invalid"]


def test_import_records_one_audit_event_with_the_count(owner):
    post_import(owner, TEXT)

    event = read_json(owner.get("audit-events"))["items"][0]
    assert (event["action"], event["detail"]) == ("workspace.matters_imported", {"matterCount": 2})
