"""Builds the request bodies that are valid only for one user, and the state that each needs."""

from backsheet.models.users import User
from tests.support.callers import PASSWORD, generate_email_address, sign_up_owner
from tests.support.email_links import receive_link, request_link


def build_login(caller):
    return {"email": caller.email, "password": PASSWORD}


def build_refresh(caller):
    return {"refreshToken": caller.refresh_token}


def build_link_verification(caller):
    return {"token": request_link(caller.client, caller.email).token}


def build_password_reset(caller):
    return {
        "token": request_link(caller.client, caller.email, "password-reset").token,
        "newPassword": PASSWORD,
    }


def build_email_change(caller):
    with caller.client.app.state.context.begin() as unit:
        unit.session.get_one(User, caller.user_id).email_verified_at = None
    return {"email": generate_email_address()}


def build_usage_event(caller):
    caller.patch("/users/me", json={"analyticsOptIn": True}).raise_for_status()
    return {"name": "draft_opened"}


def build_invitation_acceptance(caller):
    inviter = sign_up_owner(caller.client)
    inviter.post("members", json={"email": caller.email, "role": "clerk"}).raise_for_status()
    return {"token": receive_link(caller.client, caller.email).token}
