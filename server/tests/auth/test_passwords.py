import pytest

from backsheet.auth.service import PASSWORD_ATTEMPT_LIMIT
from tests.support.callers import PASSWORD, Caller, generate_email_address, read_json
from tests.support.email_links import request_link, verify_link
from tests.support.marker_search import find_marker_locations

NEW_PASSWORD = " a new passphrase "


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def send_wrong_passwords(client, email, count):
    for _ in range(count):
        post_login(client, email, "wrong")


def change_password(caller, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return caller.put("/users/me/password", json=body)


def reset_password(caller):
    token = request_link(caller.client, caller.email, "password-reset").token
    return caller.client.post("/auth/password/reset", json={"token": token, "newPassword": NEW_PASSWORD})


@pytest.fixture
def passwordless_user(client):
    email = generate_email_address()
    return Caller(client, email, read_json(verify_link(client, token=request_link(client, email).token)))


def test_login_ignores_the_case_of_the_address(client, owner):
    assert post_login(client, owner.email.upper()).is_success


def test_wrong_password_and_unknown_address_get_the_same_401(client, owner):
    known = post_login(client, owner.email, "wrong")
    unknown = post_login(client, generate_email_address())

    assert (known.status_code, unknown.status_code, known.json()) == (401, 401, unknown.json())


def test_empty_password_does_not_open_a_passwordless_account(client, passwordless_user):
    assert post_login(client, passwordless_user.email, "").status_code == 401


@pytest.mark.parametrize("has_account", [True, False])
def test_wrong_passwords_are_rate_limited(client, owner, has_account):
    email = owner.email if has_account else generate_email_address()

    send_wrong_passwords(client, email, PASSWORD_ATTEMPT_LIMIT.max_count)

    assert post_login(client, email).status_code == 429


def test_successful_logins_are_not_rate_limited(client, owner):
    for _ in range(PASSWORD_ATTEMPT_LIMIT.max_count):
        post_login(client, owner.email)

    assert post_login(client, owner.email).is_success


def test_link_works_while_the_password_is_rate_limited(client, owner):
    send_wrong_passwords(client, owner.email, PASSWORD_ATTEMPT_LIMIT.max_count)

    assert verify_link(client, token=request_link(client, owner.email).token).is_success


def test_rate_limit_keys_hold_no_address(client, context, caplog):
    post_login(client, "quillfeather@example.com")

    assert find_marker_locations(context, "quillfeather", caplog.text) == []


@pytest.mark.parametrize("replace_password", [change_password, reset_password])
def test_new_password_replaces_the_old_one(client, owner, replace_password):
    replace_password(owner)

    assert post_login(client, owner.email, NEW_PASSWORD).is_success
    assert post_login(client, owner.email, PASSWORD).status_code == 401


@pytest.mark.parametrize("replace_password", [change_password, reset_password])
def test_new_password_signs_other_devices_out(client, owner, replace_password):
    other_device = Caller(client, owner.email, read_json(post_login(client, owner.email)))

    replace_password(owner)

    assert other_device.get("/users/me").status_code == 401


def test_device_that_changed_the_password_stays_signed_in(owner):
    change_password(owner)

    assert owner.get("/users/me").is_success


def test_change_needs_the_current_password(owner):
    assert "currentPassword" in change_password(owner, "wrong").json()["fieldErrors"]


def test_passwordless_user_can_set_a_password(client, passwordless_user):
    change_password(passwordless_user, "")

    assert post_login(client, passwordless_user.email, NEW_PASSWORD).is_success
