from fastapi import APIRouter

from mezanino.auth.dependencies import AdminDep, IdempotencyDep
from mezanino.invoices import billing_runs
from mezanino.invoices.dependencies import RECORD_DUE_CHARGES
from mezanino.invoices.schemas import BillingRunCreate, BillingRunRead
from mezanino.office.context import ContextDep

router = APIRouter(prefix="/billing-runs", tags=["invoices"], dependencies=[RECORD_DUE_CHARGES])


@router.post("", status_code=201)
async def create_billing_run(
    body: BillingRunCreate, context: ContextDep, actor: AdminDep, idempotency: IdempotencyDep
) -> BillingRunRead:
    billing_run = await billing_runs.create_billing_run(context, actor=actor, create=body)
    return await idempotency.save_result(BillingRunRead.model_validate(billing_run))
