"""Reads links and codes from the emails that the server sends."""

import re
from dataclasses import dataclass

from sqlalchemy import update

from backsheet.models.users import EmailLink


@dataclass(frozen=True)
class ReceivedLink:
    url: str
    token: str
    code: str


def receive_link(client, address):
    """Run the pending jobs, and return the link in the newest email to `address`."""
    context = client.app.state.context
    context.adapters.job_queue.run_pending_jobs(context)
    text = context.adapters.mailer.get_messages_to(address)[-1].get_body(("plain",)).get_content()
    url_match = re.search(r"\S+\?token=(\S+)", text)
    return ReceivedLink(url=url_match[0], token=url_match[1], code=re.search(r"app: (\d+)", text)[1])


def request_link(client, address, purpose="sign-in"):
    client.post("/auth/link/request", json={"email": address, "purpose": purpose}).raise_for_status()
    return receive_link(client, address)


def update_all_links(context, **values):
    with context.begin() as unit:
        unit.session.execute(update(EmailLink).values(**values))


def verify_link(client_or_caller, **body):
    return client_or_caller.post("/auth/link/verify", json=body)
