from enum import StrEnum
from typing import Annotated, Any, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, model_validator

from mezanino.core.fields import NORMALIZED, Cents, Note, limit_length
from mezanino.core.file_types import FileType
from mezanino.core.schemas import RequestModel, ResponseModel
from mezanino.members.schemas import MemberPageQuery
from mezanino.orders.schemas import QueueEntryRead
from mezanino.printing.models import PrintJobState

MAX_PAGE_COUNT = 10_000

FileName = Annotated[str, limit_length(1, 255), NORMALIZED]
PageCount = Annotated[int, Field(strict=True, ge=1, le=MAX_PAGE_COUNT)]


class PrintJobView(StrEnum):
    PENDING = "pending"
    READY = "ready"
    DONE_TODAY = "done_today"


class PrintJobQuery(MemberPageQuery):
    view: PrintJobView | None = None


class PrintJobCreate(RequestModel):
    """`fileName` defaults to the name of the `file` part, in which a phone can lose accents."""

    file: UploadFile
    file_name: FileName = ""
    copies: Annotated[int, Field(ge=1, le=50)] = 1
    color: bool = False
    duplex: bool = False
    note: Note = ""
    member_id: UUID | None = None
    expected_page_price_cents: Annotated[Cents, Field(strict=False)] | None = None

    @model_validator(mode="before")
    @classmethod
    def fill_file_name(cls, values: dict[str, Any]) -> dict[str, Any]:
        part_name = getattr(values.get("file"), "filename", "")
        return values | {"fileName": values.get("fileName") or part_name}


class PrintJobUpdate(RequestModel):
    state: PrintJobState | None = None
    pages: PageCount | None = None
    reason: Note | None = None


class PrintJobRead(QueueEntryRead):
    """`pages` and `priceCents` are null until the pages are counted.

    `filePath` is the file's download route, or null once the file is deleted.
    """

    file_path: str | None
    file_name: str
    file_type: FileType
    pages: int | None
    copies: int
    color: bool
    duplex: bool
    page_price_cents: int
    price_cents: int | None
    state: PrintJobState
    reason: str | None

    @model_validator(mode="after")
    def replace_storage_path(self) -> Self:
        self.file_path = self.file_path and f"/print-jobs/{self.id}/file"
        return self


class MemberPrintJobRead(PrintJobRead):
    member_name: str


class QueueCountsRead(ResponseModel):
    open_order_count: int
    pending_print_job_count: int
    ready_print_job_count: int
