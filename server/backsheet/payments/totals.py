"""Outstanding fees by solicitor and by age. Sums in different currencies are never added."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from itertools import zip_longest
from typing import NamedTuple

from sqlalchemy import Integer, cast, func, select
from sqlalchemy.dialects.postgresql import array

from backsheet.core.clock import get_current_time, to_local_date
from backsheet.core.enums import Currency
from backsheet.core.scope import WorkspaceScope
from backsheet.models.fee_notes import IssuedFeeNote
from backsheet.payments.schemas import AgeBandTotal, CurrencyTotal, OutstandingTotal, PayerTotal

AGE_BAND_START_DAYS = [0, 31, 61, 91, 366]


class BalanceGroup(NamedTuple):
    """The fee notes of one payer in one age band."""

    currency: Currency
    payer_key: str
    age_band_index: int
    payer_name: str
    max_age_days: int
    balance: Decimal
    fee_note_count: int


def compute_outstanding_totals(scope: WorkspaceScope) -> list[CurrencyTotal]:
    groups = load_balance_groups(scope)
    return [
        build_currency_total(currency, [group for group in groups if group.currency is currency])
        for currency in sorted({group.currency for group in groups})
    ]


def load_balance_groups(scope: WorkspaceScope) -> list[BalanceGroup]:
    age_days = cast(to_local_date(get_current_time()) - IssuedFeeNote.issued_on, Integer)
    statement = (
        select(
            IssuedFeeNote.currency,
            func.lower(IssuedFeeNote.payer_name).label("payer_key"),
            func.width_bucket(age_days, array(AGE_BAND_START_DAYS[1:])).label("age_band_index"),
            IssuedFeeNote.payer_name,
            func.max(age_days),
            func.sum(IssuedFeeNote.balance),
            func.count(),
        )
        .where(IssuedFeeNote.workspace_id == scope.workspace.id, IssuedFeeNote.balance > 0)
        .group_by(IssuedFeeNote.currency, IssuedFeeNote.payer_name, "age_band_index")
    )
    return [BalanceGroup(*row) for row in scope.session.execute(statement)]


def build_currency_total(currency: Currency, groups: Sequence[BalanceGroup]) -> CurrencyTotal:
    return CurrencyTotal(
        **dict(sum_groups(groups)),
        currency=currency,
        age_bands=build_age_band_totals(groups),
        payers=build_payer_totals(groups),
    )


def build_age_band_totals(groups: Sequence[BalanceGroup]) -> list[AgeBandTotal]:
    bands = zip_longest(AGE_BAND_START_DAYS, [start - 1 for start in AGE_BAND_START_DAYS[1:]])
    return [
        AgeBandTotal(
            **dict(sum_groups([group for group in groups if group.age_band_index == index])),
            min_age_days=min_age_days,
            max_age_days=max_age_days,
        )
        for index, (min_age_days, max_age_days) in enumerate(bands)
    ]


def build_payer_totals(groups: Sequence[BalanceGroup]) -> list[PayerTotal]:
    groups_by_payer = defaultdict(list)
    for group in groups:
        groups_by_payer[group.payer_key].append(group)
    totals = [
        PayerTotal(
            **dict(sum_groups(payer_groups)),
            payer_name=max(payer_groups, key=lambda group: group.balance).payer_name,
            max_age_days=max(group.max_age_days for group in payer_groups),
        )
        for payer_groups in groups_by_payer.values()
    ]
    return sorted(totals, key=lambda total: (-total.balance, total.payer_name))


def sum_groups(groups: Sequence[BalanceGroup]) -> OutstandingTotal:
    return OutstandingTotal(
        balance=sum(group.balance for group in groups),
        fee_note_count=sum(group.fee_note_count for group in groups),
    )
