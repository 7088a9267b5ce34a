from urllib.parse import urlencode

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from backsheet.auth import link_sign_in
from backsheet.auth.html_templates import render_html_template
from backsheet.auth.ip_limits import LINK_REQUEST_IP_LIMIT, SIGN_IN_IP_LIMIT
from backsheet.auth.links import create_email_link
from backsheet.auth.schemas import LinkRequest, LinkVerification, PasswordReset, Token, TokenPair
from backsheet.auth.sessions import authenticate_access_token
from backsheet.models.users import LinkPurpose
from backsheet.web.dependencies import OptionalAccessToken, RequestUnit

router = APIRouter()

# The page's URL holds a secret.
LINK_PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}


@router.post("/auth/link/request", status_code=204, dependencies=[LINK_REQUEST_IP_LIMIT])
def request_link(body: LinkRequest, unit: RequestUnit) -> None:
    """Email a link and a code. The response is the same whether or not the address has an account."""
    create_email_link(unit, body.email, body.purpose)


@router.post("/auth/link/verify", dependencies=[SIGN_IN_IP_LIMIT])
def verify_link(body: LinkVerification, unit: RequestUnit, access_token: OptionalAccessToken) -> TokenPair:
    """Verify the address and sign in. An address without an account gets one."""
    auth_session = authenticate_access_token(unit, access_token) if access_token else None
    return link_sign_in.verify_link(unit, body, auth_session)


@router.post("/auth/password/reset", dependencies=[SIGN_IN_IP_LIMIT])
def reset_password(body: PasswordReset, unit: RequestUnit) -> TokenPair:
    """Set the password, sign out every device and sign in."""
    return link_sign_in.reset_password(unit, body)


@router.get("/links/{purpose}", include_in_schema=False)
def get_link_page(purpose: LinkPurpose, token: Token = "") -> HTMLResponse:
    """Pass `token` on to the app without consuming it, since mail scanners open links too."""
    deep_link = f"backsheet://links/{purpose}?{urlencode({'token': token})}"
    return HTMLResponse(
        render_html_template("link_page.html", deep_link=deep_link), headers=LINK_PAGE_HEADERS
    )
