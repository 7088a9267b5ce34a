from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from backsheet.core.schemas import Page
from backsheet.payments import csv_reports, letters, listing, service, totals
from backsheet.payments.schemas import (
    CreatedDraft,
    CurrencyTotal,
    FeeReport,
    FeeResponse,
    PayerName,
    PaymentCreate,
    PaymentResponse,
    WriteOffCreate,
)
from backsheet.web.dependencies import ClerkScope, OwnerScope, PageQuery, ViewerScope

router = APIRouter(prefix="/workspaces/{workspace_id}", tags=["payments"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("/fees")
def list_fees(
    scope: ViewerScope,
    page_request: PageQuery,
    is_outstanding: Annotated[bool | None, Query(alias="isOutstanding")] = None,
    payer_name: Annotated[PayerName | None, Query(alias="payerName")] = None,
) -> Page[FeeResponse]:
    return listing.list_fees(scope, page_request, is_outstanding=is_outstanding, payer_name=payer_name)


@router.get("/fee-totals")
def list_fee_totals(scope: ViewerScope) -> Page[CurrencyTotal]:
    return Page[CurrencyTotal](items=totals.compute_outstanding_totals(scope))


@router.get("/fee-reports/{report}", response_class=CsvResponse)
def download_fee_report(scope: OwnerScope, report: FeeReport) -> CsvResponse:
    headers = {"Content-Disposition": f'attachment; filename="{report}.csv"'}
    return CsvResponse(csv_reports.build_csv_report(scope, report), headers=headers)


@router.get("/fees/{fee_note_id}")
def get_fee(scope: ViewerScope, fee_note_id: UUID) -> FeeResponse:
    return listing.get_fee(scope, fee_note_id)


@router.post("/fees/{fee_note_id}/payments", status_code=201)
def record_payment(scope: ClerkScope, fee_note_id: UUID, body: PaymentCreate) -> PaymentResponse:
    return PaymentResponse.model_validate(service.record_payment(scope, fee_note_id, body))


@router.post("/fees/{fee_note_id}/write-offs", status_code=201)
def write_off_fee(scope: OwnerScope, fee_note_id: UUID, body: WriteOffCreate) -> PaymentResponse:
    return PaymentResponse.model_validate(service.write_off_fee(scope, fee_note_id, body))


@router.post("/fees/{fee_note_id}/reminders", status_code=201)
def draft_fee_reminder(scope: ClerkScope, fee_note_id: UUID) -> CreatedDraft:
    return CreatedDraft(draft_id=letters.draft_reminder(scope, fee_note_id).id)


@router.post("/payments/{payment_id}/reverse")
def reverse_payment(scope: ClerkScope, payment_id: UUID) -> PaymentResponse:
    """Only the owner can reverse a write-off."""
    return PaymentResponse.model_validate(service.reverse_payment(scope, payment_id))


@router.post("/payments/{payment_id}/receipts", status_code=201)
def draft_payment_receipt(scope: ClerkScope, payment_id: UUID) -> CreatedDraft:
    return CreatedDraft(draft_id=letters.draft_receipt(scope, payment_id).id)
