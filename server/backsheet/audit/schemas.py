from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field, JsonValue, StringConstraints

from backsheet.core.schemas import ApiModel

ActionName = Annotated[str, StringConstraints(pattern=r"^[a-z_]+\.[a-z_]+$", max_length=100)]
FilterDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2999, 12, 31))]


class AuditEventResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    # The acting member. None when the server or its operator acted.
    actor_id: UUID | None
    actor_name: str | None = Field(default=None, validation_alias=AliasPath("actor", "display_name"))
    action: str
    entity_type: str
    entity_id: UUID
    # The entity's current title or name. None once it is deleted, because the event stores no content.
    entity_name: str | None = None
    at: datetime
    detail: dict[str, JsonValue]


class AuditActor(ApiModel):
    id: UUID
    display_name: str
