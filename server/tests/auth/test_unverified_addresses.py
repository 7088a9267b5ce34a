"""`registrant` signed up with an address and never verified it. The mailbox may be someone else's."""

import pytest

from tests.support.callers import PASSWORD, Caller, generate_email_address, read_json, sign_up_owner
from tests.support.email_links import receive_link, request_link, verify_link


@pytest.fixture
def registrant(client):
    return sign_up_owner(client, is_verified=False)


@pytest.fixture
def token(client, registrant):
    return request_link(client, registrant.email).token


@pytest.fixture
def mailbox_owner(client, registrant, token):
    return Caller(client, registrant.email, read_json(verify_link(client, token=token, startNewAccount=True)))


def test_link_alone_does_not_open_the_account(client, token):
    assert verify_link(client, token=token).json()["code"] == "password_required"


def test_link_alone_does_not_reset_the_password(client, token):
    response = client.post("/auth/password/reset", json={"token": token, "newPassword": "a new passphrase"})

    assert response.json()["code"] == "password_required"


def test_link_with_a_wrong_password_is_refused(client, token):
    assert verify_link(client, token=token, password="wrong").json()["code"] == "invalid_credentials"


def test_link_can_be_presented_again_with_the_password(client, registrant, token):
    verify_link(client, token=token)

    read_json(verify_link(client, token=token, password=PASSWORD))

    assert read_json(registrant.get("/users/me"))["isEmailVerified"]


def test_mailbox_owner_gets_an_empty_account(mailbox_owner):
    assert read_json(mailbox_owner.get("/workspaces"))["items"] == []


def test_registrants_password_still_opens_their_own_account(client, registrant, mailbox_owner):
    tokens = read_json(client.post("/auth/login", json={"email": registrant.email, "password": PASSWORD}))

    assert Caller(client, registrant.email, tokens).user_id == registrant.user_id


def test_later_links_open_the_mailbox_owners_account(client, mailbox_owner):
    tokens = read_json(verify_link(client, token=request_link(client, mailbox_owner.email).token))

    assert Caller(client, mailbox_owner.email, tokens).user_id == mailbox_owner.user_id


def test_registrant_cannot_take_the_address_back(registrant, mailbox_owner):
    assert registrant.put("/users/me/email", json={"email": registrant.email}).json()["code"] == "email_taken"


def test_registrant_can_verify_a_corrected_address(client, registrant, mailbox_owner):
    email = generate_email_address()
    registrant.put("/users/me/email", json={"email": email})

    read_json(verify_link(registrant, token=receive_link(client, email).token))

    assert read_json(registrant.get("/users/me"))["isEmailVerified"]


def test_corrected_address_reaches_the_membership(registrant):
    email = generate_email_address()

    registrant.put("/users/me/email", json={"email": email})

    assert read_json(registrant.get(""))["membership"]["email"] == email


def test_link_to_the_old_address_does_not_verify_the_new_one(registrant, token):
    registrant.put("/users/me/email", json={"email": generate_email_address()})

    assert verify_link(registrant, token=token).json()["code"] == "wrong_account"


def test_verified_address_cannot_be_changed(owner):
    assert owner.put("/users/me/email", json={"email": generate_email_address()}).status_code == 409
