"""SQLAlchemy tables. Importing any of them registers all, so that foreign keys resolve."""

from backsheet.models import (  # noqa: F401
    actions,
    analytics,
    audit,
    captures,
    deletions,
    dispatches,
    drafts,
    exports,
    fee_notes,
    matters,
    payments,
    recognition,
    templates,
    users,
    vocabulary,
    workspaces,
)
