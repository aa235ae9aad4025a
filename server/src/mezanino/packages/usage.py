"""Draws and returns package minutes. A caller that writes holds the member's row lock."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from mezanino.core.events import Topic, publish_event
from mezanino.office.context import ServiceContext
from mezanino.packages.models import HourPackage, PackageUsage, UsageKind

VALID_PACKAGES_STATEMENT = (
    select(HourPackage)
    .where(
        HourPackage.member_id == bindparam("member_id"), HourPackage.valid_until >= bindparam("day")
    )
    .order_by(HourPackage.created_at, HourPackage.sequence_number)
)
USAGES_STATEMENT = (
    select(PackageUsage, HourPackage)
    .join(HourPackage)
    .where(PackageUsage.ref_id == bindparam("ref_id"))
    .order_by(HourPackage.created_at.desc(), HourPackage.sequence_number.desc())
)


async def list_valid_packages(
    context: ServiceContext, *, member_id: UUID, day: date
) -> Sequence[HourPackage]:
    """Return the member's packages that are valid on `day`, oldest first."""
    parameters = {"member_id": member_id, "day": day}
    return (await context.db_session.scalars(VALID_PACKAGES_STATEMENT, parameters)).all()


def draw_minutes(
    context: ServiceContext,
    *,
    package: HourPackage,
    minutes: int,
    kind: UsageKind,
    ref_id: UUID,
    occurred_at: datetime,
) -> None:
    package.used_minutes += minutes
    context.db_session.add(
        PackageUsage(
            package_id=package.id,
            kind=kind,
            ref_id=ref_id,
            minutes=minutes,
            occurred_at=occurred_at,
        )
    )
    publish_event(context.db_session, Topic.PACKAGES, member_id=package.member_id)


async def release_minutes(context: ServiceContext, *, ref_id: UUID, minutes: int) -> None:
    """Return up to `minutes` of what `ref_id` drew, to the newest package first."""
    rows = await context.db_session.execute(USAGES_STATEMENT, {"ref_id": ref_id})
    for usage, package in rows:
        released_minutes = min(minutes, usage.minutes)
        minutes -= released_minutes
        if released_minutes == usage.minutes:
            await context.db_session.delete(usage)
            # A later flush would insert a new usage of `ref_id` before it deletes this one.
            await context.db_session.flush()
        else:
            usage.minutes -= released_minutes
        package.used_minutes -= released_minutes
        publish_event(context.db_session, Topic.PACKAGES, member_id=package.member_id)
