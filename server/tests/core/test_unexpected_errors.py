from unittest.mock import patch

from fastapi.testclient import TestClient


def test_unexpected_error_has_the_error_shape_and_no_detail(client, owner):
    owner.client = TestClient(client.app, raise_server_exceptions=False)

    with patch("backsheet.matters.service.list_matters", side_effect=KeyError("Byrne")):
        response = owner.get("matters")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "Byrne" not in response.text
