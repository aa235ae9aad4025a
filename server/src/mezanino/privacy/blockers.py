"""What must be settled before a member can be deleted."""

from uuid import UUID

from sqlalchemy import func, select

from mezanino.charges.models import Charge
from mezanino.checkins.models import CheckInSession
from mezanino.core.i18n import Language, LocalizedText
from mezanino.invoices.models import IS_UNPAID, Invoice
from mezanino.office.context import ServiceContext
from mezanino.privacy.schemas import BlockerKind, DeletionBlockerRead
from mezanino.reservations.models import IS_ACTIVE, Reservation

MESSAGES = {
    BlockerKind.UNPAID_INVOICES: LocalizedText(
        en="{value:money} in unpaid invoices", pt="{value:money} em faturas não pagas"
    ),
    BlockerKind.UNINVOICED_AMOUNT: LocalizedText(
        en="{value:money} not invoiced yet", pt="{value:money} ainda sem fatura"
    ),
    BlockerKind.UNINVOICED_CREDIT: LocalizedText(
        en="{value:money} of unused credit", pt="{value:money} de crédito não usado"
    ),
    BlockerKind.FUTURE_RESERVATIONS: LocalizedText(
        en="Upcoming bookings: {value}", pt="Reservas futuras: {value}"
    ),
    BlockerKind.OPEN_SESSION: LocalizedText(en="An open check-in", pt="Um check-in em aberto"),
}


async def list_deletion_blockers(
    context: ServiceContext, *, member_id: UUID, language: Language
) -> list[DeletionBlockerRead]:
    # One statement has one snapshot, so a reservation that completes meanwhile is seen either as
    # active or as its charge.
    statement = select(
        select(func.coalesce(func.sum(Invoice.total_cents), 0))
        .where(Invoice.member_id == member_id, IS_UNPAID)
        .label("unpaid_cents"),
        select(func.coalesce(func.sum(Charge.amount_cents), 0))
        .where(Charge.member_id == member_id, Charge.invoice_id.is_(None))
        .label("uninvoiced_cents"),
        select(func.count())
        .where(Reservation.member_id == member_id, IS_ACTIVE)
        .label("reservation_count"),
        select(func.count())
        .where(CheckInSession.member_id == member_id, CheckInSession.out_at.is_(None))
        .label("session_count"),
    )
    row = (await context.db_session.execute(statement)).one()
    values = {
        BlockerKind.UNPAID_INVOICES: row.unpaid_cents,
        BlockerKind.UNINVOICED_AMOUNT: row.uninvoiced_cents,
        BlockerKind.UNINVOICED_CREDIT: -row.uninvoiced_cents,
        BlockerKind.FUTURE_RESERVATIONS: row.reservation_count,
        BlockerKind.OPEN_SESSION: row.session_count,
    }
    return [
        DeletionBlockerRead(kind=kind, message=MESSAGES[kind].render(language, value=int(value)))
        for kind, value in values.items()
        if value > 0
    ]
