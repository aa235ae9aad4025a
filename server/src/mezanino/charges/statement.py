"""A member's charges of one month."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select

from mezanino.charges.labels import build_charge_read
from mezanino.charges.models import CATEGORIES_BY_KIND, Charge, ChargeCategory, ChargeKind
from mezanino.charges.schemas import CategoryTotalRead, StatementRead
from mezanino.core.i18n import Language, LocalizedText
from mezanino.core.money import convert_cents_to_reais
from mezanino.core.spreadsheets import Cell
from mezanino.office.calendar import get_month_interval
from mezanino.office.context import ServiceContext

MONTH_CHARGES_STATEMENT = (
    select(Charge)
    .where(
        Charge.member_id == bindparam("member_id"),
        Charge.occurred_at >= bindparam("start"),
        Charge.occurred_at < bindparam("end"),
    )
    .order_by(Charge.occurred_at.desc(), Charge.amount_cents, Charge.id)
)
COLUMN_TITLES = (
    LocalizedText(en="Date", pt="Data"),
    LocalizedText(en="Type", pt="Tipo"),
    LocalizedText(en="Description", pt="Descrição"),
    LocalizedText(en="Amount (R$)", pt="Valor (R$)"),
)


def sum_by_category(amounts: Iterable[tuple[ChargeKind, int]]) -> list[CategoryTotalRead]:
    totals = dict.fromkeys(ChargeCategory, 0)
    for kind, amount_cents in amounts:
        totals[CATEGORIES_BY_KIND[kind]] += amount_cents
    return [
        CategoryTotalRead(category=category, total_cents=total_cents)
        for category, total_cents in totals.items()
    ]


async def get_statement(
    context: ServiceContext, *, member_id: UUID, month: str, language: Language
) -> StatementRead:
    start, end = get_month_interval(context.office, month)
    charges = await context.db_session.scalars(
        MONTH_CHARGES_STATEMENT, {"member_id": member_id, "start": start, "end": end}
    )
    lines = [build_charge_read(charge, language) for charge in charges]
    return StatementRead(
        month=month,
        lines=lines,
        categories=sum_by_category((line.kind, line.amount_cents) for line in lines),
        total_cents=sum(line.amount_cents for line in lines),
    )


def build_statement_rows(statement: StatementRead, language: Language) -> list[list[Cell]]:
    """Return the header, the lines from oldest to newest, and the total."""
    rows: list[list[Cell]] = [[title.render(language) for title in COLUMN_TITLES]]
    for line in reversed(statement.lines):
        amount = convert_cents_to_reais(line.amount_cents)
        rows.append([line.occurred_at.date(), line.kind_label, line.label, amount])
    rows.append([None, None, "Total", convert_cents_to_reais(statement.total_cents)])
    return rows
