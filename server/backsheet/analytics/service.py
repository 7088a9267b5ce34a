from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from backsheet.core.clock import get_current_time, to_local_date
from backsheet.core.errors import ForbiddenError
from backsheet.models.analytics import UsageCount, UsageEventName
from backsheet.models.users import User


def count_usage_event(session: Session, user: User, event_name: UsageEventName) -> None:
    if not user.analytics_opt_in:
        raise ForbiddenError("You have not chosen to share usage counts.", code="analytics_disabled")
    session.execute(
        insert(UsageCount)
        .values(event_date=to_local_date(get_current_time()), event_name=event_name, event_count=1)
        .on_conflict_do_update(
            index_elements=[UsageCount.event_date, UsageCount.event_name],
            set_={"event_count": UsageCount.event_count + 1},
        )
    )
