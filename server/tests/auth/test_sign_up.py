from datetime import datetime, timedelta

import pytest

from tests.support.callers import PASSWORD, Caller, generate_email_address, read_json
from tests.support.email_links import receive_link

EMAIL = "aoife@example.com"


def post_sign_up(client, **fields):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Aoife Brennan", **fields}
    return client.post("/auth/signup", json=body)


def sign_up_caller(client, **fields):
    return Caller(client, EMAIL, read_json(post_sign_up(client, **fields)))


def sign_up_workspace(client, jurisdiction):
    caller = sign_up_caller(client, workspace={"name": "Aoife Brennan BL", "jurisdiction": jurisdiction})
    return read_json(caller.get("/workspaces"))["items"][0]


def test_sign_up_starts_a_14_day_trial(client):
    workspace = sign_up_workspace(client, "ireland")

    duration = datetime.fromisoformat(workspace["trialEndsAt"]) - datetime.fromisoformat(
        workspace["createdAt"]
    )
    assert (workspace["subscriptionStatus"], round(duration / timedelta(days=1))) == ("trialing", 14)


@pytest.mark.parametrize(
    ("jurisdiction", "currency", "vat_rate_pct"),
    [("ireland", "EUR", "23.00"), ("england_wales", "GBP", "20.00"), ("northern_ireland", "GBP", "20.00")],
)
def test_jurisdiction_sets_currency_and_vat_rate(client, jurisdiction, currency, vat_rate_pct):
    workspace = sign_up_workspace(client, jurisdiction)

    assert (workspace["currency"], workspace["vatRatePct"]) == (currency, vat_rate_pct)


def test_sign_up_without_a_workspace_creates_none(client):
    assert read_json(sign_up_caller(client).get("/workspaces"))["items"] == []


def test_new_user_is_unverified_and_has_analytics_off(client):
    user = read_json(sign_up_caller(client).get("/users/me"))

    assert (user["isEmailVerified"], user["analyticsOptIn"]) == (False, False)


def test_sign_up_email_verifies_the_address(client):
    caller = sign_up_caller(client)

    read_json(caller.post("/auth/link/verify", json={"token": receive_link(client, EMAIL).token}))

    assert read_json(caller.get("/users/me"))["isEmailVerified"]


def test_address_in_another_letter_case_is_taken(client):
    sign_up_caller(client)

    response = post_sign_up(client, email=f" {EMAIL.upper()} ")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_short_password_is_refused_beside_its_field(client):
    response = post_sign_up(client, password="short")

    assert response.json()["fieldErrors"] == {"password": "Use at least 8 characters."}


def test_sign_ups_from_one_ip_address_are_rate_limited(client, settings):
    settings.sign_ups_per_hour_per_ip = 2

    status_codes = [post_sign_up(client, email=generate_email_address()).status_code for _ in range(3)]

    assert status_codes == [201, 201, 429]
