"""No list makes a query for each of its rows."""

from uuid import uuid4

import pytest
from sqlalchemy import event

from backsheet.core.enums import Role
from tests.api.operations import OPERATIONS
from tests.support.callers import add_member, join_workspace, read_json, sign_up_owner
from tests.support.captures import draft_capture
from tests.support.dispatch_calls import share_draft
from tests.support.draft_calls import edit_block
from tests.support.factories import create_matter, insert_draft
from tests.support.fee_calls import issue_fee, post_payment


def add_clerk(owner, draft_id=None):
    return add_member(owner, Role.CLERK, "Declan Moore")


def add_matter(owner, draft_id=None):
    return create_matter(add_clerk(owner))


def add_fee(owner, draft_id):
    fee = issue_fee(owner, firm=uuid4().hex, matter=add_matter(owner))
    read_json(post_payment(owner, fee, "100.00"))


def add_action(owner, draft_id):
    read_json(owner.post("actions", json={"text": "Serve the defence", "matterId": add_matter(owner)["id"]}))


def add_vocabulary_term(owner, draft_id):
    read_json(owner.post("vocabulary", json={"term": f"Term {uuid4().hex}"}))


def add_version(owner, draft_id):
    edit_block(add_clerk(owner), draft_id, text=uuid4().hex)


def add_dispatch(owner, draft_id):
    share_draft(add_clerk(owner), draft_id)


def add_source(owner, draft_id):
    draft_capture(owner, "text", text="Costs were reserved.", appendToDraftId=draft_id)


def add_workspace(owner, draft_id):
    join_workspace(owner, sign_up_owner(owner.client).workspace_id, Role.CLERK, "Aoife Brennan")


# Each function adds a row to the list, with related rows of its own.
ROW_FACTORIES = {
    "list_actions": add_action,
    "list_audit_actors": add_matter,
    "list_audit_events": add_fee,
    "list_dispatches": add_dispatch,
    "list_draft_sources": add_source,
    "list_draft_versions": add_version,
    "list_drafts": add_fee,
    "list_fee_totals": add_fee,
    "list_fees": add_fee,
    "list_matter_changes": add_matter,
    "list_matters": add_matter,
    "list_members": add_clerk,
    "list_vocabulary_terms": add_vocabulary_term,
    "list_workspaces": add_workspace,
    "search_drafts": add_fee,
}
QUERY_PARAMETERS = {"search_drafts": {"query": "byrne"}}
# A workspace has one current export and one template for each document type.
FIXED_LENGTH_LISTS = {"list_exports", "list_templates"}


def test_every_list_has_a_case():
    operation_ids = {name for name in OPERATIONS if name.startswith(("list_", "search_"))}

    assert operation_ids == ROW_FACTORIES.keys() | FIXED_LENGTH_LISTS


@pytest.mark.parametrize("operation_id", ROW_FACTORIES)
def test_query_count_does_not_grow_with_the_list(owner, context, operation_id):
    draft_id = insert_draft(owner)
    path = OPERATIONS[operation_id].path.format(workspace_id=owner.workspace_id, draft_id=draft_id)
    statements = []
    event.listen(context.engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))

    def extend_and_fetch_list(added_row_count):
        for _ in range(added_row_count):
            ROW_FACTORIES[operation_id](owner, draft_id)
        statements.clear()
        response = owner.get(path, params=QUERY_PARAMETERS.get(operation_id)).raise_for_status()
        return len(response.content), len(statements)

    short_byte_count, short_query_count = extend_and_fetch_list(1)
    long_byte_count, long_query_count = extend_and_fetch_list(3)

    assert long_byte_count > short_byte_count
    assert long_query_count == short_query_count > 0
