"""Decides whether a workspace may capture and send."""

from backsheet.core.clock import get_current_time
from backsheet.core.enums import Role, SubscriptionStatus
from backsheet.core.errors import PaymentRequiredError
from backsheet.core.scope import WorkspaceScope
from backsheet.models.workspaces import Workspace

ENTITLED_STATUSES = {SubscriptionStatus.TRIALING, SubscriptionStatus.ACTIVE, SubscriptionStatus.PAST_DUE}


def get_subscription_status(workspace: Workspace) -> SubscriptionStatus:
    """A trial counts as expired from `trial_ends_at`, without waiting for a job to update the row."""
    is_trialing = workspace.subscription_status is SubscriptionStatus.TRIALING
    if is_trialing and workspace.trial_ends_at <= get_current_time():
        return SubscriptionStatus.EXPIRED
    return workspace.subscription_status


def has_entitlement(workspace: Workspace) -> bool:
    return get_subscription_status(workspace) in ENTITLED_STATUSES


def require_entitlement(scope: WorkspaceScope) -> None:
    if has_entitlement(scope.workspace):
        return
    remedy = "Subscribe" if scope.member.role is Role.OWNER else "Ask the owner to subscribe"
    raise PaymentRequiredError(f"This practice has no active subscription. {remedy} to capture and send.")
