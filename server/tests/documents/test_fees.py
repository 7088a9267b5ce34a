import json
from decimal import Decimal
from pathlib import Path

import pytest

from backsheet.documents.fees import FeeLine, compute_fee_totals

FEE_VECTORS = json.loads(Path(__file__).with_name("fee_vectors.json").read_text())


@pytest.mark.parametrize("vector", FEE_VECTORS, ids=lambda vector: vector["name"])
def test_fee_arithmetic_matches_the_vectors_shared_with_the_app(vector):
    fee_lines = [FeeLine.model_validate(line) for line in vector["feeLines"]]

    totals = compute_fee_totals(fee_lines, Decimal(vector["vatRatePct"]))

    assert [line.model_dump(mode="json")["net"] for line in fee_lines] == vector["expectedNets"]
    assert totals.model_dump(mode="json") == vector["expectedTotals"]
