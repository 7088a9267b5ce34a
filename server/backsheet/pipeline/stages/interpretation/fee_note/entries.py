"""A fee line while its rate and VAT treatment are being worked out."""

from dataclasses import dataclass, field
from decimal import Decimal

from backsheet.pipeline.stages.interpretation.fee_note.items import FeeItem
from backsheet.pipeline.stages.tokens import TokenKind


@dataclass(eq=False)
class FeeEntry:
    item: FeeItem
    description: str
    # None until a rate is stated. USUAL_RATE stands for the workspace's default.
    rate: Decimal | None = None
    # A key of the `vat` table in fees.toml, or empty if the dictation says nothing.
    vat_treatment: str = ""
    # Each becomes an uncertain_amount flag at the line.
    warnings: list[str] = field(default_factory=list)

    @property
    def is_hourly(self) -> bool:
        return self.item.charge.kind is TokenKind.DURATION
