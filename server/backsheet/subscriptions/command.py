"""The operator's command that sets a workspace's subscription status."""

from argparse import ArgumentParser
from collections.abc import Sequence

from backsheet.auth.service import lock_user_by_email
from backsheet.core.enums import SubscriptionStatus
from backsheet.core.unit_of_work import ServerContext
from backsheet.subscriptions.service import set_subscription_status
from backsheet.workspaces.service import find_owned_workspace


def run_subscription_command(context: ServerContext, command_arguments: Sequence[str]) -> None:
    parser = ArgumentParser(description="Set the subscription status of a workspace.")
    parser.add_argument("owner_email", type=str.lower, help="email address of the workspace's owner")
    parser.add_argument(
        "status", choices=[status.value for status in SubscriptionStatus], help="trialing starts a new trial"
    )
    arguments = parser.parse_args(command_arguments)

    with context.begin() as unit:
        owner = lock_user_by_email(unit.session, arguments.owner_email)
        workspace = find_owned_workspace(unit.session, owner) if owner else None
        if workspace is None:
            parser.error(f"no workspace has owner_email={arguments.owner_email}")
        set_subscription_status(unit, workspace, SubscriptionStatus(arguments.status))
    print(f"workspace_id={workspace.id} status={arguments.status}")
