"""Staff confirm a check-in, and accept or correct an automatic check-out."""

from datetime import datetime
from uuid import UUID

from mezanino.charges.models import ChargeKind
from mezanino.charges.service import record_charge
from mezanino.checkins import audit, errors
from mezanino.checkins.models import CheckInSession
from mezanino.checkins.rules import calculate_session_cost
from mezanino.checkins.schemas import CorrectionQuoteRead
from mezanino.checkins.service import set_session_end
from mezanino.core.events import Topic, publish_event
from mezanino.members.access import Actor
from mezanino.members.records import lock_record
from mezanino.office.calendar import convert_to_office_time
from mezanino.office.context import ServiceContext
from mezanino.packages.usage import release_minutes


def require_auto_closed(session: CheckInSession) -> None:
    if not session.is_auto_closed:
        raise errors.SessionNotAutoClosedError(session_id=session.id)


async def confirm_session(
    context: ServiceContext, *, actor: Actor, session_id: UUID
) -> CheckInSession:
    session = await lock_record(context, CheckInSession, actor=actor, record_id=session_id)
    session.is_confirmed = True
    publish_event(context.db_session, Topic.SESSIONS, member_id=session.member_id)
    return session


async def accept_session(
    context: ServiceContext, *, actor: Actor, session_id: UUID
) -> CheckInSession:
    """Clear the flag and keep the cost. A session that was already reviewed stays unchanged."""
    session = await lock_record(context, CheckInSession, actor=actor, record_id=session_id)
    require_auto_closed(session)
    if session.is_flagged:
        session.is_flagged = False
        audit.audit_session_change(context, audit.SESSION_ACCEPTED, actor=actor, session=session)
        publish_event(context.db_session, Topic.SESSIONS, member_id=session.member_id)
    return session


def quote_correction(
    context: ServiceContext, session: CheckInSession, *, out_at: datetime
) -> CorrectionQuoteRead:
    """Price `session` as if it had ended at `out_at`, which cannot be after its current end."""
    require_auto_closed(session)
    latest_out_at = session.out_at or session.auto_close_at
    if not session.in_at <= out_at <= latest_out_at:
        raise errors.CorrectionOutOfRangeError(
            in_at=convert_to_office_time(context.office, session.in_at),
            out_at=convert_to_office_time(context.office, latest_out_at),
        )
    # The session keeps its package minutes while it can, so pay-per-use is credited first.
    cost = calculate_session_cost(
        in_at=session.in_at,
        out_at=out_at,
        available_minutes=session.package_minutes,
        hourly_price_cents=session.hourly_price_cents,
    )
    return CorrectionQuoteRead.build_from(
        cost,
        credited_cents=session.price_cents - cost.price_cents,
        returned_minutes=session.package_minutes - cost.package_minutes,
    )


async def correct_session(
    context: ServiceContext, *, actor: Actor, session_id: UUID, out_at: datetime
) -> CheckInSession:
    session = await lock_record(context, CheckInSession, actor=actor, record_id=session_id)
    if out_at == session.out_at:
        return await accept_session(context, actor=actor, session_id=session_id)
    quote = quote_correction(context, session, out_at=out_at)
    if credited_minutes := session.pay_per_use_minutes - quote.pay_per_use_minutes:
        record_charge(
            context,
            member_id=session.member_id,
            kind=ChargeKind.PAY_PER_USE_ADJUSTMENT,
            ref_id=session.id,
            amount_cents=-quote.credited_cents,
            occurred_at=session.in_at,
            quantity=credited_minutes,
        )
    await release_minutes(context, ref_id=session.id, minutes=quote.returned_minutes)
    set_session_end(session, out_at=out_at, cost=quote)
    if quote.package_minutes == 0:
        session.package_id = None
    session.is_flagged = False
    audit.audit_session_change(
        context,
        audit.SESSION_CORRECTED,
        actor=actor,
        session=session,
        credited_cents=quote.credited_cents,
        returned_minutes=quote.returned_minutes,
    )
    publish_event(context.db_session, Topic.SESSIONS, member_id=session.member_id)
    return session
