"""Opens and closes check-in sessions, under the member's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from mezanino.charges.models import ChargeKind
from mezanino.charges.service import record_charge
from mezanino.checkins import audit, errors, rules
from mezanino.checkins.models import CheckInSession
from mezanino.checkins.schemas import SessionCostRead
from mezanino.core.events import Topic, publish_event
from mezanino.members.access import Actor
from mezanino.members.service import lock_member
from mezanino.office.calendar import convert_to_office_time, get_office_date
from mezanino.office.context import ServiceContext
from mezanino.packages.models import UsageKind
from mezanino.packages.usage import draw_minutes, list_valid_packages

OPEN_SESSION_STATEMENT = select(CheckInSession).where(
    CheckInSession.member_id == bindparam("member_id"), CheckInSession.out_at.is_(None)
)


async def lock_open_session(
    context: ServiceContext, *, member_id: UUID, require_active: bool = False
) -> CheckInSession | None:
    """Lock the member and return the open session, even if it is past `auto_close_at`."""
    await lock_member(context, member_id=member_id, require_active=require_active)
    return (
        await context.db_session.scalars(OPEN_SESSION_STATEMENT, {"member_id": member_id})
    ).first()


def set_session_end(session: CheckInSession, *, out_at: datetime, cost: SessionCostRead) -> None:
    session.out_at = out_at
    session.minutes = cost.minutes
    session.package_minutes = cost.package_minutes
    session.pay_per_use_minutes = cost.pay_per_use_minutes
    session.price_cents = cost.price_cents


async def draw_session_minutes(
    context: ServiceContext, session: CheckInSession, *, minutes: int
) -> int:
    """Draw up to `minutes` from the valid packages, oldest first, and return the minutes drawn."""
    day = get_office_date(context.office, session.in_at)
    drawn_minutes = 0
    for package in await list_valid_packages(context, member_id=session.member_id, day=day):
        if package_minutes := min(package.remaining_minutes, minutes - drawn_minutes):
            draw_minutes(
                context,
                package=package,
                minutes=package_minutes,
                kind=UsageKind.SESSION,
                ref_id=session.id,
                occurred_at=session.in_at,
            )
            drawn_minutes += package_minutes
            session.package_id = session.package_id or package.id
    return drawn_minutes


async def close_session(context: ServiceContext, session: CheckInSession) -> None:
    """End and bill `session`. From `auto_close_at` on, it ends at that time and is flagged."""
    in_at = session.in_at
    out_at = rules.calculate_check_out_time(
        in_at=in_at, auto_close_at=session.auto_close_at, now=context.now
    )
    minutes = rules.calculate_billable_minutes(in_at=in_at, out_at=out_at)
    drawn_minutes = await draw_session_minutes(context, session, minutes=minutes)
    cost = rules.calculate_session_cost(
        in_at=in_at,
        out_at=out_at,
        available_minutes=drawn_minutes,
        hourly_price_cents=session.hourly_price_cents,
    )
    set_session_end(session, out_at=out_at, cost=cost)
    session.is_auto_closed = session.is_flagged = out_at == session.auto_close_at
    if cost.pay_per_use_minutes:
        record_charge(
            context,
            member_id=session.member_id,
            kind=ChargeKind.PAY_PER_USE,
            ref_id=session.id,
            amount_cents=cost.price_cents,
            occurred_at=in_at,
            quantity=cost.pay_per_use_minutes,
        )
    publish_event(context.db_session, Topic.SESSIONS, member_id=session.member_id)


async def close_overdue_session(context: ServiceContext, *, member_id: UUID) -> None:
    """Close the member's session if it is past `auto_close_at`.

    Call it before a change to their packages, so that a late job alters no session's cost.
    """
    session = await lock_open_session(context, member_id=member_id)
    if session and session.auto_close_at <= context.now:
        await close_session(context, session)


async def check_in_member(
    context: ServiceContext, *, actor: Actor, member_id: UUID
) -> CheckInSession:
    if open_session := await lock_open_session(context, member_id=member_id, require_active=True):
        if context.now < open_session.auto_close_at:
            in_at = convert_to_office_time(context.office, open_session.in_at)
            raise errors.AlreadyCheckedInError(member_id=member_id, in_at=in_at)
        await close_session(context, open_session)
        await context.db_session.flush()
    session = CheckInSession(
        member_id=member_id,
        in_at=context.now,
        auto_close_at=rules.calculate_auto_close_time(context.office, in_at=context.now),
        hourly_price_cents=context.office.pay_per_use_hourly_price_cents,
        is_confirmed=actor.is_staff,
    )
    context.db_session.add(session)
    await context.db_session.flush()
    audit.audit_session_change(context, audit.SESSION_OPENED, actor=actor, session=session)
    publish_event(context.db_session, Topic.SESSIONS, member_id=member_id)
    return session


async def check_out_member(
    context: ServiceContext, *, actor: Actor, member_id: UUID
) -> CheckInSession:
    session = await lock_open_session(context, member_id=member_id)
    if session is None:
        raise errors.NotCheckedInError(member_id=member_id)
    await close_session(context, session)
    audit.audit_session_change(context, audit.SESSION_CLOSED, actor=actor, session=session)
    return session
