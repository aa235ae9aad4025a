"""Changes or deletes a package that the caller has locked. A new price appends an adjustment."""

from mezanino.audit.service import AuditAction
from mezanino.charges.models import ChargeKind
from mezanino.core.updates import apply_changes
from mezanino.members.access import Actor
from mezanino.office.context import ServiceContext
from mezanino.packages.errors import PackageUsedError, TotalBelowUsedError
from mezanino.packages.models import HourPackage
from mezanino.packages.schemas import PackageUpdate
from mezanino.packages.service import build_package_read, charge_package, record_package_change

PACKAGE_CHANGED = AuditAction(
    code="package.changed",
    en="Changed a package from {previous.total_minutes:duration} for {previous.price_cents:money} "
    "until {previous.valid_until:date} to {minutes:duration} for {price_cents:money} "
    "until {day:date}",
    pt="Alterou um pacote de {previous.total_minutes:duration} por {previous.price_cents:money} "
    "até {previous.valid_until:date} para {minutes:duration} por {price_cents:money} "
    "até {day:date}",
)
PACKAGE_DELETED = AuditAction(
    code="package.deleted",
    en="Deleted a {minutes:duration} package sold for {price_cents:money}",
    pt="Excluiu um pacote de {minutes:duration} vendido por {price_cents:money}",
)


def adjust_price(context: ServiceContext, package: HourPackage, *, amount_cents: int) -> None:
    if amount_cents:
        kind = ChargeKind.PACKAGE_ADJUSTMENT
        charge_package(context, package, kind=kind, amount_cents=amount_cents)


def update_package(
    context: ServiceContext, package: HourPackage, *, actor: Actor, update: PackageUpdate
) -> None:
    if update.total_minutes and update.total_minutes < package.used_minutes:
        raise TotalBelowUsedError(
            total_minutes=update.total_minutes, used_minutes=package.used_minutes
        )
    previous = build_package_read(context, package)
    if apply_changes(package, update.get_changes()):
        adjust_price(context, package, amount_cents=package.price_cents - previous.price_cents)
        record_package_change(context, PACKAGE_CHANGED, package, actor=actor, previous=previous)


async def delete_package(context: ServiceContext, package: HourPackage, *, actor: Actor) -> None:
    if package.used_minutes:
        raise PackageUsedError(package_id=package.id, used_minutes=package.used_minutes)
    adjust_price(context, package, amount_cents=-package.price_cents)
    record_package_change(context, PACKAGE_DELETED, package, actor=actor)
    await context.db_session.delete(package)
