from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query
from fastapi.responses import FileResponse

from mezanino.auth.dependencies import ActorDep, AdminDep, IdempotencyDep
from mezanino.core.file_storage import build_file_response
from mezanino.core.i18n import LanguageDep, LocalizedText
from mezanino.core.spreadsheets import CsvResponse, build_csv_response
from mezanino.invoices import queries, service, slips, uninvoiced
from mezanino.invoices.dependencies import RECORD_DUE_CHARGES
from mezanino.invoices.details import build_invoice_read
from mezanino.invoices.errors import SlipUnavailableError
from mezanino.invoices.export import build_invoice_rows
from mezanino.invoices.models import Invoice
from mezanino.invoices.schemas import (
    InvoiceCreate,
    InvoicePage,
    InvoicePreviewQuery,
    InvoicePreviewRead,
    InvoiceQuery,
    InvoiceRead,
    InvoiceUpdate,
    MonthQuery,
    PaymentCreate,
    SlipUpload,
)
from mezanino.members.records import get_record
from mezanino.office.context import ContextDep

EXPORT_FILE_NAME = LocalizedText(en="invoices-{month}.csv", pt="faturas-{month}.csv")

router = APIRouter(prefix="/invoices", tags=["invoices"])


@router.get("")
async def list_invoices(
    query: Annotated[InvoiceQuery, Query()],
    context: ContextDep,
    actor: ActorDep,
    language: LanguageDep,
) -> InvoicePage:
    """List a member's invoices, newest first. Without `memberId`, staff get every member's."""
    return await queries.list_invoices(context, actor=actor, query=query, language=language)


@router.get("/export", response_class=CsvResponse)
async def export_invoices(
    query: Annotated[MonthQuery, Query()],
    context: ContextDep,
    _actor: AdminDep,
    language: LanguageDep,
) -> CsvResponse:
    return build_csv_response(
        await build_invoice_rows(context, month=query.month, language=language),
        download_name=EXPORT_FILE_NAME.render(language, month=query.month),
    )


@router.get("/preview", dependencies=[RECORD_DUE_CHARGES])
async def preview_invoice(
    query: Annotated[InvoicePreviewQuery, Query()],
    context: ContextDep,
    _actor: AdminDep,
    language: LanguageDep,
) -> InvoicePreviewRead:
    return await uninvoiced.preview_invoice(context, query=query, language=language)


@router.post("", status_code=201, dependencies=[RECORD_DUE_CHARGES])
async def create_invoice(
    body: InvoiceCreate,
    context: ContextDep,
    actor: AdminDep,
    language: LanguageDep,
    idempotency: IdempotencyDep,
) -> InvoiceRead:
    invoice = await service.create_invoice(context, actor=actor, create=body)
    return await idempotency.save_result(build_invoice_read(context, invoice, language))


@router.get("/{id}")
async def get_invoice(
    id: UUID, context: ContextDep, actor: ActorDep, language: LanguageDep
) -> InvoiceRead:
    invoice = await get_record(context, Invoice, actor=actor, record_id=id)
    return build_invoice_read(context, invoice, language)


@router.patch("/{id}")
async def update_invoice(
    id: UUID, body: InvoiceUpdate, context: ContextDep, actor: AdminDep, language: LanguageDep
) -> InvoiceRead:
    invoice = await service.update_invoice(context, actor=actor, invoice_id=id, update=body)
    return build_invoice_read(context, invoice, language)


@router.delete("/{id}")
async def void_invoice(
    id: UUID, context: ContextDep, actor: AdminDep, language: LanguageDep
) -> InvoiceRead:
    invoice = await service.void_invoice(context, actor=actor, invoice_id=id)
    return build_invoice_read(context, invoice, language)


@router.post("/{id}/payment")
async def record_payment(
    id: UUID,
    context: ContextDep,
    actor: AdminDep,
    language: LanguageDep,
    idempotency: IdempotencyDep,
    body: PaymentCreate | None = None,
) -> InvoiceRead:
    create = body or PaymentCreate()
    invoice = await service.record_payment(context, actor=actor, invoice_id=id, create=create)
    return await idempotency.save_result(build_invoice_read(context, invoice, language))


@router.delete("/{id}/payment")
async def reverse_payment(
    id: UUID, context: ContextDep, actor: AdminDep, language: LanguageDep
) -> InvoiceRead:
    invoice = await service.reverse_payment(context, actor=actor, invoice_id=id)
    return build_invoice_read(context, invoice, language)


@router.get("/{id}/slip", response_class=FileResponse)
async def download_slip(id: UUID, context: ContextDep, actor: ActorDep) -> FileResponse:
    invoice = await get_record(context, Invoice, actor=actor, record_id=id)
    slip = slips.build_slip_read(invoice)
    if slip is None or invoice.slip_path is None:
        raise SlipUnavailableError(invoice_id=id)
    return build_file_response(
        context.settings, file_path=invoice.slip_path, download_name=slip.file_name
    )


@router.put("/{id}/slip")
async def attach_slip(
    id: UUID,
    body: Annotated[SlipUpload, Form(media_type="multipart/form-data")],
    context: ContextDep,
    actor: AdminDep,
    language: LanguageDep,
) -> InvoiceRead:
    invoice = await slips.attach_slip(context, actor=actor, invoice_id=id, upload=body)
    return build_invoice_read(context, invoice, language)
