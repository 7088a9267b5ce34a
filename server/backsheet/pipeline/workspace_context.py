"""Loads the facts about a workspace that recognition and the text stages draw on."""

from collections.abc import Hashable
from decimal import Decimal
from functools import lru_cache
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from backsheet.core.clock import to_local_date
from backsheet.core.enums import Role
from backsheet.core.unit_of_work import ServerContext
from backsheet.models.captures import Capture
from backsheet.models.matters import Matter
from backsheet.models.templates import Template
from backsheet.models.vocabulary import VocabularyTerm
from backsheet.models.workspaces import Member, Workspace
from backsheet.pipeline.stages.contracts import DraftingContext, MatterRecord, VocabularyEntry
from backsheet.pipeline.stages.matching.index import MatterIndex

MAX_CACHED_INDEX_COUNT = 32


def load_drafting_context(session: Session, capture: Capture) -> DraftingContext:
    workspace, counsel_name = session.execute(
        select(Workspace, Member.display_name)
        .join(Member, Member.workspace_id == Workspace.id)
        .where(Workspace.id == capture.workspace_id, Member.role == Role.OWNER)
    ).one()
    templates = session.scalars(select(Template).where(Template.workspace_id == workspace.id)).all()
    return DraftingContext(
        capture_kind=capture.kind,
        captured_on=to_local_date(capture.captured_at),
        jurisdiction=workspace.jurisdiction,
        currency=workspace.currency,
        vat_rate_pct=workspace.vat_rate_pct if workspace.is_vat_registered else Decimal(0),
        default_hourly_rate=workspace.default_hourly_rate,
        counsel_name=counsel_name,
        vocabulary=load_vocabulary(session, workspace.id),
        style_rules={template.doc_type: template.style_rules for template in templates},
        hint_type=capture.hint_type,
    )


def load_vocabulary(session: Session, workspace_id: UUID) -> list[VocabularyEntry]:
    rows = session.execute(
        select(VocabularyTerm.term, VocabularyTerm.misheard_as)
        .where(VocabularyTerm.workspace_id == workspace_id)
        .order_by(VocabularyTerm.created_at.desc(), VocabularyTerm.id)
    )
    return [VocabularyEntry(term, misheard_as) for term, misheard_as in rows]


def build_matter_record(matter: Matter) -> MatterRecord:
    return MatterRecord(
        id=matter.id,
        title=matter.title,
        client_name=matter.client_name,
        reference=matter.reference,
        contacts=matter.contacts,
        solicitor_reference=matter.solicitor_reference,
        court=matter.court,
        record_number=matter.record_number,
    )


def load_matter_index(context: ServerContext, workspace_id: UUID) -> MatterIndex:
    # A sum, unlike a maximum, also changes when edits commit out of timestamp order.
    statement = select(func.sum(func.extract("epoch", Matter.updated_at)))
    with context.begin() as unit:
        fingerprint = unit.session.scalar(statement.where(Matter.workspace_id == workspace_id))
    return build_matter_index(context, workspace_id, fingerprint)


@lru_cache(maxsize=MAX_CACHED_INDEX_COUNT)
def build_matter_index(context: ServerContext, workspace_id: UUID, fingerprint: Hashable) -> MatterIndex:
    """`fingerprint` is only a cache key. It changes when a matter is added, edited or deleted."""
    with context.begin() as unit:
        matters = unit.session.scalars(select(Matter).where(Matter.workspace_id == workspace_id)).all()
    return MatterIndex([build_matter_record(matter) for matter in matters])
