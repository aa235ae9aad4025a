"""Lists and sums invoices."""

from datetime import date
from typing import Any

from sqlalchemy import BindParameter, ColumnElement, Row, and_, bindparam, func, select
from sqlalchemy.orm import Bundle

from mezanino.charges.labels import render_label
from mezanino.core.i18n import Language
from mezanino.core.pagination import fetch_page
from mezanino.core.search import match_search_query
from mezanino.invoices.models import IS_UNPAID, Invoice, InvoiceState
from mezanino.invoices.schemas import (
    InvoiceListItemRead,
    InvoicePage,
    InvoiceQuery,
    InvoiceSummaryRead,
    InvoiceTotalsRead,
)
from mezanino.members.access import Actor
from mezanino.office.context import ServiceContext


def derive_state(invoice: Invoice | Row[Any], today: date) -> InvoiceState:
    is_overdue = invoice.state is InvoiceState.OPEN and invoice.due_date < today
    return InvoiceState.OVERDUE if is_overdue else invoice.state


def match_state(state: InvoiceState, today: date | BindParameter[date]) -> ColumnElement[bool]:
    """Return the condition under which `derive_state` gives `state`."""
    if state is InvoiceState.OVERDUE:
        return and_(IS_UNPAID, Invoice.due_date < today)
    if state is InvoiceState.OPEN:
        return and_(IS_UNPAID, Invoice.due_date >= today)
    return Invoice.state == state


SUMMARY_ROW: Bundle[Any] = Bundle(
    "invoice",
    Invoice.sequence_number,
    *(getattr(Invoice, field_name) for field_name in InvoiceSummaryRead.model_fields),
)
SUMMARY_WITH_LINES_ROW: Bundle[Any] = Bundle("invoice", *SUMMARY_ROW.c, Invoice.lines)
SEARCHED_INVOICE = Invoice.__table__.alias().c
OVERDUE_STATEMENT = select(
    func.count().label("invoice_count"),
    func.coalesce(func.sum(Invoice.total_cents), 0).label("total_cents"),
).where(match_state(InvoiceState.OVERDUE, bindparam("today")))
MEMBER_OVERDUE_STATEMENT = OVERDUE_STATEMENT.where(Invoice.member_id == bindparam("member_id"))


def build_invoice_summary(context: ServiceContext, row: Row[Any]) -> InvoiceSummaryRead:
    return InvoiceSummaryRead.build_from(row, state=derive_state(row, context.today))


def add_line_labels(lines: list[dict[str, Any]], language: Language) -> list[dict[str, Any]]:
    return [
        {
            **line,
            "label": render_label(line["kind"], line["description"], line["quantity"], language),
        }
        for line in lines
    ]


async def summarize_overdue(context: ServiceContext) -> InvoiceTotalsRead:
    """Count and sum the overdue invoices of the whole office."""
    rows = await context.db_session.execute(OVERDUE_STATEMENT, {"today": context.today})
    return InvoiceTotalsRead.model_validate(rows.one())


def match_invoice_search(search_query: str) -> ColumnElement[bool]:
    """Search in a subquery, which scans a narrow index instead of rows that hold every line."""
    is_match = match_search_query(search_query, SEARCHED_INVOICE.search_text)
    return Invoice.sequence_number.in_(select(SEARCHED_INVOICE.sequence_number).where(is_match))


def build_scope_conditions(actor: Actor, query: InvoiceQuery) -> list[ColumnElement[bool]]:
    """Return the conditions of every filter of `query` except `state` and `q`."""
    conditions = []
    if query.member_id or not actor.is_staff:
        conditions.append(Invoice.member_id == actor.resolve_member_id(query.member_id))
    if query.month:
        conditions.append(Invoice.month == query.month)
    if query.awaiting_slip:
        conditions.append(and_(IS_UNPAID, Invoice.slip_path.is_(None)))
    return conditions


async def list_invoices(
    context: ServiceContext, *, actor: Actor, query: InvoiceQuery, language: Language
) -> InvoicePage:
    def build_item(row: Row[Any]) -> InvoiceListItemRead:
        lines = add_line_labels(row.lines, language) if query.include_lines else None
        return InvoiceListItemRead.build_from(
            row, state=derive_state(row, context.today), lines=lines
        )

    conditions = build_scope_conditions(actor, query)
    columns = SUMMARY_WITH_LINES_ROW if query.include_lines else SUMMARY_ROW
    statement = select(columns).where(*conditions)
    if query.q:
        statement = statement.where(match_invoice_search(query.q))
    if query.state:
        statement = statement.where(match_state(query.state, context.today))
    page = await fetch_page(
        context.db_session,
        statement,
        query=query,
        order_by=[Invoice.sequence_number],
        descending=True,
        build_item=build_item,
    )
    # Few invoices are overdue, so their rows are searched directly.
    is_match = match_search_query(query.q, Invoice.search_text)
    overdue_rows = await context.db_session.execute(
        OVERDUE_STATEMENT.where(*conditions, is_match), {"today": context.today}
    )
    overdue_count, overdue_total_cents = overdue_rows.one()
    return InvoicePage.build_from(
        page, overdue_count=overdue_count, overdue_total_cents=overdue_total_cents
    )
