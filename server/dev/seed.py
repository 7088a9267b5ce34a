"""Creates the practice in seed_data.toml through the API, unless it exists, and prints its logins."""

import sys
import tomllib
from datetime import timedelta
from pathlib import Path

from sqlalchemy import exists, select

from backsheet.core.clock import get_current_time
from backsheet.core.database import create_database_engine
from backsheet.models.users import User
from dev.api_session import ApiSession, JsonObject, wait_for_server
from dev.mailbox import Mailbox
from dev.settings import DevSettings

SEED_DATA = tomllib.loads(Path(__file__).with_name("seed_data.toml").read_text(encoding="utf-8"))
PASSWORD = SEED_DATA["password"]


def has_account(email: str) -> bool:
    """The API does not reveal whether an address has an account, so this reads the database."""
    with create_database_engine(DevSettings().database_url).connect() as connection:
        return connection.scalar(select(exists().where(User.email == email)))


def add_member(owner: ApiSession, mailbox: Mailbox, fields: JsonObject) -> None:
    member = ApiSession(str(owner.client.base_url), fields["email"])
    member.sign_up_user(PASSWORD, fields["displayName"])
    owner.call_api("POST", "members", {"email": member.email, "role": fields["role"]})
    member.call_api(
        "POST", "/invitations/accept", {"token": mailbox.wait_for_link_token(member.email, "invit")}
    )


def send_draft(owner: ApiSession, draft_id: str) -> None:
    draft = owner.call_api("GET", f"drafts/{draft_id}")
    recipients = [recipient["email"] for recipient in draft["recipients"]]
    owner.send_pdf(draft, recipients, subject=draft["matter"]["title"])


def create_practice(owner: ApiSession) -> None:
    mailbox = Mailbox(DevSettings().mail_directory)
    owner.sign_up_user(PASSWORD, SEED_DATA["owner"]["displayName"], SEED_DATA["workspace"])
    owner.obtain_tokens("/auth/link/verify", {"token": mailbox.wait_for_link_token(owner.email)})
    owner.call_api("PATCH", "", SEED_DATA["workspace"])
    for member in SEED_DATA["members"]:
        add_member(owner, mailbox, member)
    for matter in SEED_DATA["matters"]:
        owner.call_api("POST", "matters", matter)
    for capture in SEED_DATA["captures"]:
        captured_at = get_current_time() - timedelta(days=capture["daysAgo"])
        drafts = owner.create_drafts(capture["text"], capturedAt=captured_at.isoformat())
        if capture["isSent"]:
            send_draft(owner, drafts[0]["id"])


def main(base_url: str) -> None:
    wait_for_server(base_url)
    owner = ApiSession(base_url, SEED_DATA["owner"]["email"])
    if not has_account(owner.email):
        create_practice(owner)
    print(f"Test logins, all with the password {PASSWORD}:")
    for account in [SEED_DATA["owner"] | {"role": "owner"}, *SEED_DATA["members"]]:
        print(f"  {account['role']:<7}{account['email']}")


if __name__ == "__main__":
    main(sys.argv[1])
