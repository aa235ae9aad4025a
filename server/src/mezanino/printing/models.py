from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped

from mezanino.core.file_types import FileType
from mezanino.orders.models import QueueEntry


class PrintJobState(StrEnum):
    SENT = "sent"
    PRINTING = "printing"
    READY = "ready"
    COLLECTED = "collected"
    REJECTED = "rejected"


# Literal SQL, so that the planner can match the partial indexes.
IS_PENDING_PRINT_JOB = text("print_jobs.state IN ('sent', 'printing')")
IS_READY_PRINT_JOB = text("print_jobs.state = 'ready'")


class PrintJob(QueueEntry):
    """`file_path` is None once the job is collected or rejected; `pages` is None until counted."""

    __tablename__ = "print_jobs"
    __table_args__ = (
        CheckConstraint(
            "pages IS NOT NULL OR state NOT IN ('ready', 'collected')", name="pages_before_ready"
        ),
        Index(None, "member_id", "sequence_number"),
        Index("ix_print_jobs_pending", "sequence_number", postgresql_where=IS_PENDING_PRINT_JOB),
        Index("ix_print_jobs_ready", "sequence_number", postgresql_where=IS_READY_PRINT_JOB),
    )

    file_path: Mapped[str | None]
    file_name: Mapped[str]
    file_type: Mapped[FileType]
    pages: Mapped[int | None]
    copies: Mapped[int]
    color: Mapped[bool]
    duplex: Mapped[bool]
    page_price_cents: Mapped[int]
    price_cents: Mapped[int | None]
    state: Mapped[PrintJobState]
    reason: Mapped[str | None]
