"""The VAT rate that an unissued fee note would charge."""

from decimal import Decimal

from backsheet.documents.blocks import VatTreatment
from backsheet.models.drafts import Draft
from backsheet.models.workspaces import Workspace


def get_vat_rate_pct(draft: Draft, workspace: Workspace) -> Decimal:
    if not workspace.is_vat_registered or draft.body.vat_treatment is VatTreatment.CROSS_BORDER:
        return Decimal(0)
    return workspace.vat_rate_pct
