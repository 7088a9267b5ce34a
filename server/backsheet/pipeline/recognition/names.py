"""Chooses the names that a speech engine is told to expect."""

import re

from sqlalchemy import select
from sqlalchemy.orm import Session

from backsheet.core.enums import MatterStatus
from backsheet.models.drafts import Draft
from backsheet.models.matters import Matter
from backsheet.pipeline.workspace_context import load_vocabulary

# Each extra name is another that the engine can mistake ordinary words for.
MAX_MATTER_COUNT = 200
MAX_NAME_LENGTH = 60
PARTY_SEPARATOR_PATTERN = re.compile(r"\s+(?:-?vs?[.-]?|versus|and|&)\s+|[(),;:]", re.IGNORECASE)


def list_workspace_names(session: Session, draft: Draft) -> list[str]:
    """List the likeliest names first: the draft's own matter, the vocabulary, then recent open matters."""
    recent_matters = session.scalars(
        select(Matter)
        .where(Matter.workspace_id == draft.workspace_id, Matter.status == MatterStatus.OPEN)
        .order_by(Matter.updated_at.desc(), Matter.id.desc())
        .limit(MAX_MATTER_COUNT)
    ).all()
    names = [
        *(list_matter_names(draft.matter) if draft.matter else []),
        *(entry.term for entry in load_vocabulary(session, draft.workspace_id)),
        *(name for matter in recent_matters for name in list_matter_names(matter)),
    ]
    distinct_names = dict.fromkeys(" ".join(name.split()) for name in names)
    return [name for name in distinct_names if 0 < len(name) <= MAX_NAME_LENGTH]


def list_matter_names(matter: Matter) -> list[str]:
    contact_names = [contact.name for contact in matter.contacts]
    return [matter.client_name, *contact_names, *PARTY_SEPARATOR_PATTERN.split(matter.title)]
