"""One attempt at a dispatch: commit the claim, store the copy, send it, then commit the outcome."""

import logging
from collections.abc import Callable
from functools import partial
from uuid import UUID

from sqlalchemy import select

from backsheet.adapters.protocols import MailNotSentError, MailUnconfirmedError, StorageError
from backsheet.core.enums import DispatchStatus
from backsheet.core.unit_of_work import UnitOfWork
from backsheet.dispatches import transitions
from backsheet.dispatches.copies import build_copy_key, build_outgoing_message, read_copy, store_copy
from backsheet.dispatches.files import NamedFile
from backsheet.models.dispatches import Dispatch
from backsheet.models.drafts import Draft
from backsheet.storage_cleanup.service import schedule_storage_deletion

logger = logging.getLogger(__name__)

OutcomeRecorder = Callable[[UnitOfWork, Dispatch], None]


def lock_dispatch(unit: UnitOfWork, dispatch_id: UUID) -> Dispatch | None:
    """Lock the draft first, as requests do, so that a job and a request cannot deadlock."""
    draft_statement = (
        select(Draft).join(Dispatch, Dispatch.draft_id == Draft.id).where(Dispatch.id == dispatch_id)
    )
    dispatch_statement = select(Dispatch).where(Dispatch.id == dispatch_id)
    options = {"populate_existing": True}
    unit.session.scalar(draft_statement.with_for_update(of=Draft, key_share=True), execution_options=options)
    return unit.session.scalar(dispatch_statement.with_for_update(of=Dispatch), execution_options=options)


def attempt_dispatch(unit: UnitOfWork, dispatch: Dispatch) -> None:
    """`dispatch` must be pending and locked."""
    transitions.start_attempt(unit, dispatch)
    attempt_number = dispatch.attempt_count
    copy = prepare_copy(unit, dispatch, attempt_number)
    if copy is None:
        return
    if not dispatch.recipients:
        transitions.record_unknown_outcome(unit, dispatch)
        return

    record_outcome = send_copy(unit, dispatch, copy)
    # The mail server's answer overrides a timeout that recovery recorded in the meantime.
    if relock_attempt(unit, dispatch, attempt_number) and dispatch.outstanding_recipients:
        record_outcome(unit, dispatch)


def relock_attempt(unit: UnitOfWork, dispatch: Dispatch, attempt_number: int) -> bool:
    """Lock and reload `dispatch`. Return False if it was deleted or a later attempt has started."""
    return lock_dispatch(unit, dispatch.id) is not None and dispatch.attempt_count == attempt_number


def prepare_copy(unit: UnitOfWork, dispatch: Dispatch, attempt_number: int) -> NamedFile | None:
    """Return the copy with `dispatch` locked, or None if the attempt failed or timed out."""
    copy_key = build_copy_key(dispatch, attempt_number)
    try:
        copy = read_copy(unit, dispatch) if dispatch.has_copy else store_copy(unit, dispatch, copy_key)
    except StorageError:
        logger.warning("storage is unavailable for dispatch_id=%s", dispatch.id)
        copy = None

    if not relock_attempt(unit, dispatch, attempt_number) or dispatch.status is not DispatchStatus.SENDING:
        schedule_storage_deletion(unit, [copy_key])
        return None
    if copy is None:
        transitions.record_failure(unit, dispatch, transitions.NOT_PREPARED_MESSAGE)
    elif not dispatch.has_copy:
        dispatch.copy_key = copy_key
    return copy


def send_copy(unit: UnitOfWork, dispatch: Dispatch, copy: NamedFile) -> OutcomeRecorder:
    """Return the transition that records what the mail server answered."""
    message = build_outgoing_message(unit, dispatch, copy)
    recipients = dispatch.outstanding_recipients
    sender_address = dispatch.snapshot.sender.email
    needs_blind_copy = dispatch.has_blind_copy and not dispatch.sent_at and sender_address not in recipients
    envelope_recipients = [*recipients, sender_address] if needs_blind_copy else recipients
    unit.commit()
    try:
        refused_addresses = unit.adapters.mailer.send_message(message, envelope_recipients)
    except MailUnconfirmedError as error:
        logger.warning("dispatch_id=%s is unconfirmed: %s", dispatch.id, error)
        return transitions.record_unknown_outcome
    except MailNotSentError as error:
        logger.warning("dispatch_id=%s was not sent: %s", dispatch.id, error)
        error_message = f"The mail server did not take the email to {', '.join(recipients)}."
        return partial(transitions.record_failure, error_message=error_message)
    return partial(transitions.record_delivery, refused_addresses=refused_addresses)
