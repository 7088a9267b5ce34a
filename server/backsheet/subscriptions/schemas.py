from datetime import datetime

from backsheet.core.enums import SubscriptionStatus
from backsheet.core.schemas import ApiModel


class SubscriptionResponse(ApiModel):
    status: SubscriptionStatus
    trial_ends_at: datetime
    operator_contact: str
