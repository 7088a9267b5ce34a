import unicodedata

import pytest

from backsheet.core.enums import DocumentType
from backsheet.documents.fees import FeeLine
from backsheet.drafts.state_machine import fail_processing
from tests.support.callers import read_json
from tests.support.captures import submit_capture
from tests.support.draft_calls import archive_draft, edit_block, list_draft_ids, patch_draft
from tests.support.factories import create_matter, insert_draft, open_draft_row

TEXT = "Tadhg Ó Súilleabháin refused O’Brien’s offer of €1,250.50 in BYR/2026/014 at the adjourned hearing."


def search_drafts(caller, query, **params):
    return read_json(caller.get("search", params={"query": query, **params}))


def search_ids(caller, query):
    return [result["id"] for result in search_drafts(caller, query)["items"]]


def get_marked_snippet(caller, query):
    [result] = search_drafts(caller, query)["items"]
    return "".join(f"[{part['text']}]" if part["isMatch"] else part["text"] for part in result["snippet"])


@pytest.mark.parametrize(
    "query",
    [
        "suilleabhain",
        "Ó SÚILLEABHÁIN",
        unicodedata.normalize("NFD", "Súilleabháin refused"),
        "o'brien offer",
        "O Brien offer",
        "O’Brien’s offer",
        "1250",
        "€1,250.50",
        "byr/2026/014",
        "hearing adjou",
        '"adjourned hearing"',
    ],
)
def test_query_matches_as_people_type_it(owner, query):
    insert_draft(owner, text="Costs were reserved.")
    draft_id = insert_draft(owner, text=TEXT)

    assert search_ids(owner, query) == [draft_id]


@pytest.mark.parametrize(
    "query", ["adjou hearing", "offer costs", "offer | costs", "!costs", "':*&(\\", " ", "\0"]
)
def test_query_needs_every_word_and_has_no_operators(owner, query):
    insert_draft(owner, text=TEXT)

    assert search_ids(owner, query) == []


@pytest.mark.parametrize(
    ("query", "expected_snippet"),
    [
        ("motions", "The parties’ [motion] on negligence was adjourned."),
        ("party motion", "The [parties]’ [motion] on negligence was adjourned."),
        ("adjournment motions", "The parties’ [motion] on negligence was [adjourned]."),
        ("negligent", "The parties’ motion on [negligence] was adjourned."),
        ("negligen", "The parties’ motion on [negligence] was adjourned."),
    ],
)
def test_query_matches_other_forms_of_its_words(owner, query, expected_snippet):
    insert_draft(owner, text="The parties’ motion on negligence was adjourned.")

    assert get_marked_snippet(owner, query) == expected_snippet


@pytest.mark.parametrize("query", ["adjourned", "struck"])
def test_edited_draft_is_found_by_its_transcript_and_its_new_text(owner, query):
    draft_id = insert_draft(owner, text="It was adjourned.")

    edit_block(owner, draft_id, text="It was struck out.")

    assert search_ids(owner, query) == [draft_id]


def test_draft_that_failed_before_it_had_content_is_found_by_its_transcript(owner):
    submit_capture(owner, "text", text=TEXT)
    [draft_id] = list_draft_ids(owner)

    with open_draft_row(owner, draft_id) as (unit, draft):
        fail_processing(unit, draft, "This took too long.")

    assert search_ids(owner, "tadhg") == [draft_id]


def test_archived_draft_is_found(owner):
    draft_id = insert_draft(owner, text=TEXT)

    archive_draft(owner, draft_id)

    assert search_ids(owner, "tadhg") == [draft_id]


def test_fee_note_is_found_by_a_line_amount(owner):
    insert_draft(
        owner, DocumentType.FEE_NOTE, fee_lines=[FeeLine(kind="fixed", description="Brief fee", amount=1500)]
    )

    assert get_marked_snippet(owner, "1500") == "Brief fee [1,500].00"


def test_draft_is_found_by_the_new_name_of_its_matter(owner):
    matter = create_matter(owner)
    draft_id = insert_draft(owner, matter=matter)

    read_json(owner.patch(f"matters/{matter['id']}", json={"clientName": "Niamh Walsh"}))

    assert search_ids(owner, "walsh motion") == [draft_id]


def test_drafts_of_another_workspace_are_not_found(owner, other_owner):
    insert_draft(other_owner, text=TEXT)

    assert search_ids(owner, "tadhg") == []


@pytest.mark.parametrize("recent_draft_count", [1, 3])
def test_results_are_paged_newest_first(owner, monkeypatch, recent_draft_count):
    monkeypatch.setattr("backsheet.drafts.search.RECENT_DRAFT_COUNT", recent_draft_count)
    draft_ids = [insert_draft(owner) for _ in range(3)]

    first_page = search_drafts(owner, "motion", limit=2)
    second_page = search_drafts(owner, "motion", limit=2, cursor=first_page["nextCursor"])

    assert [result["id"] for result in first_page["items"] + second_page["items"]] == draft_ids[::-1]


def test_snippet_marks_the_matches_as_they_are_written(owner):
    insert_draft(owner, text="Ó Súilleabháin refused the offer.")

    assert get_marked_snippet(owner, "suilleabhain off") == "Ó [Súilleabháin] refused the [offer]."


@pytest.mark.parametrize(
    ("query", "word"), [("eamon", "Éamon"), ("brien", "O’Brien"), ("obrien", "O’Brien"), ("500", "500")]
)
def test_snippet_reaches_a_late_match_however_it_starts(owner, query, word):
    insert_draft(owner, text="Costs of €1,500 were reserved. " * 20 + f"See {word} below.")

    assert get_marked_snippet(owner, query).endswith(f"See [{word}] below.")


def test_snippet_of_a_long_draft_is_cut_around_the_match(owner):
    insert_draft(owner, text="Costs were reserved. " * 50 + "Estoppel arose. " + "Liberty to apply. " * 50)

    snippet = get_marked_snippet(owner, "estoppel")

    assert snippet.startswith("…were reserved. Costs were reserved. [Estoppel] arose.")
    assert snippet.endswith("…")


def test_draft_with_more_words_than_the_index_holds_is_saved(owner):
    texts = [" ".join(f"{row:015}{column:015}" for column in range(1000)) for row in range(31)]
    blocks = [{"type": "paragraph", "text": text} for text in texts]

    assert patch_draft(owner, insert_draft(owner), body={"blocks": blocks}).status_code == 200
