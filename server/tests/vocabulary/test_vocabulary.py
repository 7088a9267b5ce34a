from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from backsheet.models.audit import AuditEvent
from backsheet.vocabulary import service
from tests.support.callers import read_json


def post_term(caller, term, misheard_as=""):
    return caller.post("vocabulary", json={"term": term, "misheardAs": misheard_as})


def create_term(caller, term, misheard_as=""):
    """Return the path of the new term."""
    return f"vocabulary/{read_json(post_term(caller, term, misheard_as))['id']}"


def list_terms(caller, **params):
    return [item["term"] for item in read_json(caller.get("vocabulary", params=params))["items"]]


def test_terms_are_sorted_ignoring_case_and_accents(owner):
    for term in ["Youghal", "Éadaoin", "certiorari"]:
        create_term(owner, term)

    assert list_terms(owner) == ["certiorari", "Éadaoin", "Youghal"]


def test_search_ignores_case_and_accents(owner):
    create_term(owner, "Dún Laoghaire")
    create_term(owner, "Youghal")

    assert list_terms(owner, query="DUN") == ["Dún Laoghaire"]


def test_whitespace_and_combining_accents_are_normalized(owner):
    create_term(owner, " Du\u0301n \n Laoghaire ")

    assert list_terms(owner) == ["Dún Laoghaire"]


def test_renamed_term_is_sorted_by_its_new_spelling(owner):
    path = create_term(owner, "Aoife")
    create_term(owner, "Keogh")

    read_json(owner.patch(path, json={"term": "Sadhbh"}))

    assert list_terms(owner) == ["Keogh", "Sadhbh"]


def test_clerk_deletes_a_term(owner, clerk):
    clerk.delete(create_term(owner, "Keogh"))

    assert list_terms(owner) == []


def test_concurrent_identical_requests_create_one_term(owner):
    with ThreadPoolExecutor() as executor:
        paths = set(executor.map(lambda _: create_term(owner, "Keogh", "Kehoe"), range(4)))

    assert len(paths) == 1


def test_term_that_differs_only_in_case_is_a_duplicate(owner):
    create_term(owner, "Keogh")

    assert post_term(owner, "KEOGH").json()["fieldErrors"] == {
        "term": "“Keogh” is already in the vocabulary."
    }


def test_misheard_phrase_has_only_one_correction(owner):
    create_term(owner, "Niamh", "neev")

    assert post_term(owner, "Neave", "Neev").json()["message"] == "“neev” is already corrected to “Niamh”."


def test_edit_cannot_create_a_duplicate(owner):
    create_term(owner, "Keogh")
    path = create_term(owner, "Meagher")

    assert owner.patch(path, json={"term": "Keogh"}).json()["code"] == "duplicate_term"


@pytest.mark.parametrize(
    ("term", "misheard_as", "expected_field"),
    [
        (" ", "", "term"),
        ("750", "", "term"),
        ("x" * 101, "", "term"),
        ("fifty", "15", "misheardAs"),
        ("Keogh", "Keogh", "misheardAs"),
    ],
)
def test_invalid_term_is_refused_at_its_field(owner, term, misheard_as, expected_field):
    assert list(post_term(owner, term, misheard_as).json()["fieldErrors"]) == [expected_field]


@pytest.mark.parametrize(
    ("misheard_as", "term"),
    [
        ("fifteen", "fifty"),
        ("750 euro", "570 euro"),
        ("1.5 hours", "15 hours"),
        ("two hundred", "two thousand"),
        ("the thirteenth", "the thirtieth"),
        ("in June", "in July"),
        ("brief fee", "brief fee 750"),
        ("fifteen hundred euro", "the usual fee"),
        ("May", "Maeve"),
        ("to", "two"),
    ],
)
def test_correction_that_changes_a_figure_is_refused(owner, misheard_as, term):
    assert list(post_term(owner, term, misheard_as).json().get("fieldErrors", {})) == ["misheardAs"]


@pytest.mark.parametrize(
    ("misheard_as", "term"),
    [
        ("four tea or I", "a fortiori"),
        ("a forty or eye", "a fortiori"),
        ("may nooth", "Maynooth"),
        ("Joon Murphy", "June Murphy"),
        ("em fifty", "M50"),
        ("odour twenty-two", "Order 22"),
        ("second name defendant", "second named defendant"),
    ],
)
def test_correction_that_changes_no_figure_is_accepted(owner, misheard_as, term):
    assert post_term(owner, term, misheard_as).status_code == 201


def test_full_vocabulary_refuses_another_term(owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_TERM_COUNT", 1)
    create_term(owner, "Keogh")

    assert post_term(owner, "Meagher").json()["code"] == "vocabulary_full"


def test_viewer_cannot_add_a_term(viewer):
    assert post_term(viewer, "Keogh").status_code == 403


def test_term_of_another_workspace_is_not_found(owner, other_owner):
    assert other_owner.delete(create_term(owner, "Keogh")).status_code == 404


def test_changes_are_audited_without_the_term(owner, context):
    path = create_term(owner, "Keogh")
    owner.patch(path, json={"misheardAs": "Kehoe"})
    owner.delete(path)

    with context.begin() as unit:
        events = unit.session.execute(
            select(AuditEvent.action, AuditEvent.detail)
            .where(AuditEvent.entity_type == "vocabulary_term")
            .order_by(AuditEvent.action)
        ).all()

    assert events == [
        ("vocabulary_term.created", {}),
        ("vocabulary_term.deleted", {}),
        ("vocabulary_term.updated", {"fields": ["misheardAs"]}),
    ]
