from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from backsheet.auth.links import CODE_LENGTH, LINK_EMAIL_LIMIT, MAX_CODE_ATTEMPTS
from backsheet.core.clock import get_current_time
from backsheet.models.users import EmailLink
from tests.support.callers import Caller, generate_email_address, read_json
from tests.support.email_links import request_link, update_all_links, verify_link
from tests.support.marker_search import find_marker_locations


@pytest.fixture
def link(client, owner):
    return request_link(client, owner.email)


def send_wrong_codes(owner, link, count):
    """Send `count` wrong codes concurrently."""
    wrong_code = str((int(link.code) + 1) % 10**CODE_LENGTH).zfill(CODE_LENGTH)
    with ThreadPoolExecutor(count) as executor:
        list(
            executor.map(
                lambda _: verify_link(owner.client, email=owner.email, code=wrong_code), range(count)
            )
        )


def test_token_signs_the_user_in(client, owner, link):
    tokens = read_json(verify_link(client, token=link.token))

    assert Caller(client, owner.email, tokens).user_id == owner.user_id


@pytest.mark.parametrize("separator", ["", " ", "-"])
def test_code_signs_the_user_in(client, owner, link, separator):
    code = link.code[:4] + separator + link.code[4:]

    tokens = read_json(verify_link(client, email=owner.email.upper(), code=code))

    assert Caller(client, owner.email, tokens).user_id == owner.user_id


def test_link_to_a_new_address_creates_a_verified_user_without_a_password(client):
    email = generate_email_address()

    tokens = read_json(verify_link(client, token=request_link(client, email).token))

    user = read_json(Caller(client, email, tokens).get("/users/me"))
    assert (user["email"], user["isEmailVerified"], user["hasPassword"]) == (email, True, False)


def test_request_does_not_reveal_whether_an_account_exists(client, owner):
    known = client.post("/auth/link/request", json={"email": owner.email})
    unknown = client.post("/auth/link/request", json={"email": generate_email_address()})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_concurrent_uses_of_one_token_sign_in_once(client, link):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: verify_link(client, token=link.token), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_earlier_code_survives_a_resend(client, owner, link):
    request_link(client, owner.email)

    assert verify_link(client, email=owner.email, code=link.code).is_success


def test_using_one_link_invalidates_the_others(client, owner, link):
    verify_link(client, token=request_link(client, owner.email).token)

    assert verify_link(client, token=link.token).json()["code"] == "invalid_link"


def test_expired_link_is_refused(client, context, link):
    update_all_links(context, expires_at=get_current_time())

    assert verify_link(client, token=link.token).json()["code"] == "invalid_link"


def test_code_of_another_address_is_refused(client, other_owner, link):
    assert verify_link(client, email=other_owner.email, code=link.code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(
    ("wrong_code_count", "expected_status"), [(MAX_CODE_ATTEMPTS - 1, 200), (MAX_CODE_ATTEMPTS, 401)]
)
def test_code_attempts_are_limited(client, owner, link, wrong_code_count, expected_status):
    send_wrong_codes(owner, link, wrong_code_count)

    assert verify_link(client, email=owner.email, code=link.code).status_code == expected_status


def test_concurrent_codes_past_the_limit_are_not_compared(context, owner, link):
    send_wrong_codes(owner, link, MAX_CODE_ATTEMPTS * 3)

    with context.begin() as unit:
        assert unit.session.scalar(select(EmailLink.failed_attempt_count)) == MAX_CODE_ATTEMPTS


def test_wrong_codes_do_not_invalidate_the_token(client, owner, link):
    send_wrong_codes(owner, link, MAX_CODE_ATTEMPTS)

    assert verify_link(client, token=link.token).is_success


@pytest.mark.parametrize("code", [None, "", "1234"])
def test_incomplete_code_is_refused_beside_its_field(client, owner, code):
    assert "code" in verify_link(client, email=owner.email, code=code).json()["fieldErrors"]


def test_signed_in_user_is_not_switched_to_another_account(other_owner, link):
    assert verify_link(other_owner, token=link.token).json()["code"] == "wrong_account"


def test_emails_to_one_address_are_rate_limited(client, owner):
    for _ in range(LINK_EMAIL_LIMIT.max_count):
        request_link(client, owner.email)

    assert client.post("/auth/link/request", json={"email": owner.email}).status_code == 429


@pytest.mark.parametrize("secret_name", ["token", "code"])
def test_secret_is_stored_nowhere_unhashed(context, caplog, link, secret_name):
    assert find_marker_locations(context, getattr(link, secret_name), caplog.text) == []


def test_link_page_leads_to_the_app(client, link):
    assert f'href="backsheet://links/sign-in?token={link.token}"' in client.get(link.url).text


def test_link_page_does_not_consume_the_token(client, link):
    client.get(link.url)

    assert verify_link(client, token=link.token).is_success


def test_link_page_forbids_caching_and_referrers(client, link):
    headers = client.get(link.url).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_markup_in_a_token_does_not_reach_the_link_page(client):
    assert "<b>" not in client.get("/links/sign-in", params={"token": '"><b>'}).text


def test_link_is_not_wrapped_or_escaped_in_the_raw_message(owner, link, mailer):
    assert f"?token={link.token}".encode() in mailer.get_messages_to(owner.email)[-1].as_bytes()
