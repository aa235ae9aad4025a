from typing import Annotated

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import AdminDep, IdempotencyDep
from mezanino.invoices import billing_preview, billing_runs
from mezanino.invoices.dependencies import RECORD_DUE_CHARGES
from mezanino.invoices.schemas import (
    BillingPreviewQuery,
    BillingPreviewRead,
    BillingRunCreate,
    BillingRunRead,
)
from mezanino.office.context import ContextDep

router = APIRouter(prefix="/billing-runs", tags=["invoices"], dependencies=[RECORD_DUE_CHARGES])


@router.get("/preview")
async def preview_billing_run(
    query: Annotated[BillingPreviewQuery, Query()], context: ContextDep, _actor: AdminDep
) -> BillingPreviewRead:
    return await billing_preview.preview_billing_run(context, query=query)


@router.post("", status_code=201)
async def create_billing_run(
    body: BillingRunCreate, context: ContextDep, actor: AdminDep, idempotency: IdempotencyDep
) -> BillingRunRead:
    billing_run = await billing_runs.create_billing_run(context, actor=actor, create=body)
    return await idempotency.save_result(BillingRunRead.model_validate(billing_run))
