from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.charges.models import ChargeKind
from mezanino.charges.service import record_charge
from mezanino.core.events import Topic, publish_event
from mezanino.core.pagination import Page, PageQuery, fetch_page
from mezanino.members.access import Actor
from mezanino.members.service import lock_member
from mezanino.office.context import ServiceContext
from mezanino.packages.models import HourPackage
from mezanino.packages.schemas import PackageCreate, PackageRead, PackageState

LOW_HOURS_PERCENT = 10

PACKAGE_CREATED = AuditAction(
    code="package.created",
    en="Added a {minutes:duration} package for {price_cents:money}, valid until {day:date}",
    pt="Adicionou um pacote de {minutes:duration} por {price_cents:money}, válido até {day:date}",
)


def is_low_on_hours(*, remaining_minutes: int, total_minutes: int) -> bool:
    return remaining_minutes * 100 <= total_minutes * LOW_HOURS_PERCENT


def get_package_state(package: HourPackage | Row[Any], *, today: date) -> PackageState:
    remaining_minutes = package.remaining_minutes
    if package.valid_until < today:
        return PackageState.EXPIRED
    if remaining_minutes == 0:
        return PackageState.EXHAUSTED
    if is_low_on_hours(remaining_minutes=remaining_minutes, total_minutes=package.total_minutes):
        return PackageState.LOW
    return PackageState.ACTIVE


def build_package_read(context: ServiceContext, package: HourPackage) -> PackageRead:
    return PackageRead.build_from(package, state=get_package_state(package, today=context.today))


async def list_packages(
    context: ServiceContext, *, member_id: UUID, query: PageQuery
) -> Page[PackageRead]:
    return await fetch_page(
        context.db_session,
        select(HourPackage).where(HourPackage.member_id == member_id),
        query=query,
        order_by=[HourPackage.valid_until, HourPackage.sequence_number],
        descending=True,
        build_item=lambda package: build_package_read(context, package),
    )


def charge_package(
    context: ServiceContext, package: HourPackage, *, kind: ChargeKind, amount_cents: int
) -> None:
    record_charge(
        context,
        member_id=package.member_id,
        kind=kind,
        ref_id=package.id,
        amount_cents=amount_cents,
        occurred_at=context.now,
        quantity=package.total_minutes,
    )


def record_package_change(
    context: ServiceContext,
    action: AuditAction,
    package: HourPackage,
    *,
    actor: Actor,
    previous: PackageRead | None = None,
) -> None:
    """Write the audit entry and publish the live event of a change to `package`."""
    record_audit_entry(
        context,
        action,
        actor_id=actor.id,
        member_id=package.member_id,
        minutes=package.total_minutes,
        price_cents=package.price_cents,
        day=package.valid_until,
        previous=previous,
    )
    publish_event(context.db_session, Topic.PACKAGES, member_id=package.member_id)


async def create_package(
    context: ServiceContext, *, actor: Actor, create: PackageCreate
) -> HourPackage:
    await lock_member(context, member_id=create.member_id, require_active=True)
    package = HourPackage(**create.model_dump(), created_at=context.now)
    context.db_session.add(package)
    await context.db_session.flush()
    charge_package(context, package, kind=ChargeKind.PACKAGE, amount_cents=package.price_cents)
    record_package_change(context, PACKAGE_CREATED, package, actor=actor)
    return package
