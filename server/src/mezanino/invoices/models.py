from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity
from mezanino.core.search import build_search_column


class InvoiceState(StrEnum):
    """OVERDUE is never stored: an OPEN invoice reads as overdue after its due date."""

    OPEN = "open"
    OVERDUE = "overdue"
    PAID = "paid"
    VOID = "void"


# Literal SQL: the planner cannot match a partial index against bound parameters.
IS_UNPAID = text("invoices.state = 'open'")


class Invoice(Entity):
    """A bill, with copies of its lines and its payer. It is never deleted and outlives its member.

    `number` is the year of issue and `sequence_number`, which has no gaps and never restarts.
    `slip_barcode` is the slip's 47-digit typeable line.
    """

    __tablename__ = "invoices"
    __table_args__ = (
        CheckConstraint("total_cents > 0", name="positive_total"),
        CheckConstraint("state IN ('open', 'paid', 'void')", name="stored_state"),
        CheckConstraint("(state = 'paid') = (paid_on IS NOT NULL)", name="payment_date"),
        Index(None, "member_id", "sequence_number"),
        Index(None, "month", "sequence_number"),
        Index(None, "sequence_number", "search_text"),
        Index("ix_invoices_unpaid_sequence_number", "sequence_number", postgresql_where=IS_UNPAID),
        Index(
            "ix_invoices_unpaid",
            "member_id",
            "due_date",
            postgresql_include=["total_cents"],
            postgresql_where=IS_UNPAID,
        ),
    )

    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    sequence_number: Mapped[int] = mapped_column(unique=True)
    number: Mapped[str]
    month: Mapped[str]
    member_name: Mapped[str]
    payer_name: Mapped[str]
    payer_tax_id: Mapped[str]
    lines: Mapped[list[dict[str, Any]]]
    total_cents: Mapped[int]
    state: Mapped[InvoiceState]
    issued_at: Mapped[datetime]
    due_date: Mapped[date]
    paid_on: Mapped[date | None]
    slip_path: Mapped[str | None]
    slip_barcode: Mapped[str | None]
    is_overdue_push_sent: Mapped[bool] = mapped_column(server_default=text("false"))
    search_text: Mapped[str] = build_search_column("number", "member_name", "payer_name")


class BillingRun(Entity):
    """One month close, with what it issued."""

    __tablename__ = "billing_runs"

    month: Mapped[str]
    due_date: Mapped[date]
    invoice_count: Mapped[int]
    total_cents: Mapped[int]
    created_at: Mapped[datetime]
