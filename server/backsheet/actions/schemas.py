from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from backsheet.core.schemas import ApiModel
from backsheet.documents.blocks import BlockText
from backsheet.matters.schemas import MatterSummary

ActionText = Annotated[BlockText, StringConstraints(min_length=1)]


class ActionCreate(ApiModel):
    # Made by the client, so that a repeated request creates nothing.
    id: UUID = Field(default_factory=uuid4)
    text: ActionText
    due_date: date | None = None
    matter_id: UUID | None = None


class ActionUpdate(ApiModel):
    """An omitted field is unchanged. null clears `dueDate` or `matterId`."""

    text: ActionText | None = None
    due_date: date | None = None
    matter_id: UUID | None = None
    done: bool | None = None


class ActionSummary(ApiModel):
    id: UUID
    block_id: UUID | None
    text: str
    due_date: date | None
    done: bool


class ActionResponse(ActionSummary):
    draft_id: UUID | None
    matter_id: UUID | None
    matter: MatterSummary | None
