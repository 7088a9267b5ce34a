"""Decides whether a workspace may capture and send."""

from datetime import timedelta

from backsheet.audit.recording import record_background_audit_event
from backsheet.core.clock import get_current_time
from backsheet.core.enums import Role, SubscriptionStatus
from backsheet.core.errors import PaymentRequiredError
from backsheet.core.scope import WorkspaceScope
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.models.workspaces import Workspace

TRIAL_DURATION = timedelta(days=14)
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


def set_subscription_status(unit: UnitOfWork, workspace: Workspace, status: SubscriptionStatus) -> None:
    """Record the operator's decision. TRIALING starts a new trial. No API route calls this."""
    workspace.subscription_status = status
    if status is SubscriptionStatus.TRIALING:
        workspace.trial_ends_at = get_current_time() + TRIAL_DURATION
    record_background_audit_event(
        unit, workspace.id, None, "subscription.updated", workspace.id, status=status
    )
    unit.publish_event(workspace.id, "workspace.updated", workspace.id)
