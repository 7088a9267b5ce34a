from pydantic import ConfigDict

from backsheet.core.schemas import ApiModel
from backsheet.models.analytics import UsageEventName


class UsageEvent(ApiModel):
    model_config = ConfigDict(extra="forbid")

    name: UsageEventName
