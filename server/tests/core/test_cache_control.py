import pytest


@pytest.mark.parametrize("path", ["drafts", "fee-reports/payments", "/missing"])
def test_response_forbids_caching(owner, path):
    assert owner.get(path).headers["Cache-Control"] == "no-store"
