from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from backsheet.core.enums import MatterStatus
from backsheet.core.schemas import ApiModel, MultilineText, RequiredText, ShortText
from backsheet.documents.contacts import Contact

Contacts = Annotated[list[Contact], Field(max_length=100)]


class MatterFields(ApiModel):
    title: RequiredText
    client_name: RequiredText
    reference: ShortText = ""
    solicitor_reference: ShortText = ""
    court: ShortText = ""
    record_number: ShortText = ""
    # Empty means "derive it from the client and the reference".
    folder_path: MultilineText = ""
    contacts: Contacts = Field(default_factory=list)
    status: MatterStatus = MatterStatus.OPEN


class MatterCreate(MatterFields):
    # Made by the client, so that a repeated request creates nothing.
    id: UUID = Field(default_factory=uuid4)


class MatterUpdate(ApiModel):
    title: RequiredText | None = None
    client_name: RequiredText | None = None
    reference: ShortText | None = None
    solicitor_reference: ShortText | None = None
    court: ShortText | None = None
    record_number: ShortText | None = None
    folder_path: MultilineText | None = None
    contacts: Contacts | None = None
    status: MatterStatus | None = None


class MatterSummary(ApiModel):
    """Identifies a matter inside another resource."""

    id: UUID
    title: str
    client_name: str
    reference: str


class MatterResponse(MatterSummary):
    workspace_id: UUID
    solicitor_reference: str
    court: str
    record_number: str
    folder_path: str
    contacts: list[Contact]
    status: MatterStatus
    updated_at: datetime


class MatterDirectoryEntry(MatterSummary):
    status: MatterStatus


class MatterChanges(ApiModel):
    """The matters that changed after the request's cursor, least recent first."""

    items: list[MatterDirectoryEntry]
    # Send it with the next request. None while the workspace has no matters.
    cursor: str | None
    has_more: bool
