from datetime import date
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, model_validator

from mezanino.charges.models import ChargeKind
from mezanino.charges.schemas import ChargeRead, ManualLine, Month
from mezanino.core.fields import CalendarDate, Name, ShortText
from mezanino.core.pagination import Page, PageQuery, PageSize
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel
from mezanino.invoices.errors import LineNotEditableError
from mezanino.invoices.models import InvoiceState
from mezanino.members.schemas import MemberPageQuery

MAX_MANUAL_LINE_COUNT = 50
MAX_TOTAL_CENTS = 10**15

ManualLines = Annotated[list[ManualLine], Field(max_length=MAX_MANUAL_LINE_COUNT)]
TotalCents = Annotated[int, Field(strict=True, ge=0, le=MAX_TOTAL_CENTS)]


class InvoiceQuery(MemberPageQuery):
    """`awaitingSlip` keeps the open and overdue invoices that have no slip."""

    # One year of a member's invoices, since each carries its lines.
    limit: PageSize = 12
    state: InvoiceState | None = None
    month: Month | None = None
    awaiting_slip: bool = False
    include_lines: bool = True
    q: ShortText = ""


class MonthQuery(RequestModel):
    month: Month


class InvoicePreviewQuery(MonthQuery):
    member_id: UUID


class BillingPreviewQuery(PageQuery):
    month: Month


class BillingRunCreate(RequestModel):
    """A total other than `expectedTotalCents` answers 409 and issues nothing."""

    month: Month
    due_date: CalendarDate
    expected_total_cents: TotalCents | None = None


class InvoiceCreate(BillingRunCreate):
    """`lines` are added to the member's uninvoiced charges."""

    member_id: UUID
    lines: ManualLines = Field(default_factory=list)


class EditableLine(ManualLine):
    """Refuses a response's line with `isEditable` false, which would be billed twice."""

    is_editable: bool = True

    @model_validator(mode="after")
    def require_editable(self) -> Self:
        if not self.is_editable:
            raise LineNotEditableError
        return self


class InvoiceUpdate(RequestModel):
    """`lines` replaces the invoice's editable lines and leaves its other lines intact."""

    due_date: CalendarDate | None = None
    lines: Annotated[list[EditableLine], Field(max_length=MAX_MANUAL_LINE_COUNT)] | None = None


class PaymentCreate(RequestModel):
    """`paidOn` defaults to today. A total other than `expectedTotalCents` answers 409."""

    paid_on: CalendarDate | None = None
    expected_total_cents: TotalCents | None = None


class SlipUpload(RequestModel):
    """`confirmHigherAmount` accepts a slip that was reissued with interest."""

    file: UploadFile
    slip_barcode: Name
    confirm_higher_amount: bool = False


class InvoiceLineRead(ChargeRead):
    """`isEditable` marks a line that an admin typed on this invoice."""

    is_editable: bool


class InvoiceSummaryRead(ResponseModel):
    """`memberId` is null once the member is deleted. `slipPath` is the slip's download route."""

    id: UUID
    member_id: UUID | None
    member_name: str
    payer_name: str
    payer_tax_id: str
    number: str
    month: str
    total_cents: int
    state: InvoiceState
    issued_at: OfficeTimestamp
    due_date: date
    paid_on: date | None
    slip_path: str | None
    slip_barcode: str | None

    @model_validator(mode="after")
    def replace_storage_path(self) -> Self:
        is_available = self.slip_path and self.state is not InvoiceState.PAID
        self.slip_path = f"/invoices/{self.id}/slip" if is_available else None
        return self


class LineSummaryRead(ResponseModel):
    kind: ChargeKind
    ref_id: UUID | None
    label: str
    amount_cents: int


class InvoiceListItemRead(InvoiceSummaryRead):
    """`lines` is null with `includeLines=false`."""

    lines: list[LineSummaryRead] | None


class SlipRead(ResponseModel):
    """`amountCents` and `dueDate` come from the slip number, which may omit them."""

    file_name: str
    amount_cents: int | None
    due_date: date | None


class InvoiceRead(InvoiceSummaryRead):
    """`slip` and `pixCode` are null unless the invoice is open or overdue."""

    lines: list[InvoiceLineRead]
    slip: SlipRead | None
    pix_code: str | None


class InvoicePage(Page[InvoiceListItemRead]):
    """The overdue figures cover all pages, and ignore the `state` filter."""

    overdue_total_cents: int
    overdue_count: int


class InvoiceTotalsRead(ResponseModel):
    invoice_count: int
    total_cents: int


class InvoicePreviewRead(ResponseModel):
    """The uninvoiced charges that a new invoice would take."""

    lines: list[ChargeRead]
    total_cents: int


class BillingRunRead(InvoiceTotalsRead):
    id: UUID
    month: str
    due_date: date
    created_at: OfficeTimestamp


class MemberTotalRead(ResponseModel):
    """`id` is the member's. A total of zero or less makes no invoice and carries forward."""

    id: UUID
    name: str
    company_name: str | None
    total_cents: int
    flagged_session_count: int
    uncollected_print_count: int


class BillingPreviewRead(Page[MemberTotalRead]):
    """What a month close would issue. The figures cover all pages."""

    invoice_count: int
    total_cents: int
    flagged_session_count: int
    uncollected_print_count: int
    last_run: BillingRunRead | None
