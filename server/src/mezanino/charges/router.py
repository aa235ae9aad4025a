from typing import Annotated

from fastapi import APIRouter, Query

from mezanino.auth.dependencies import ActorDep, IdempotencyDep, StaffDep
from mezanino.charges import service, statement
from mezanino.charges.labels import build_charge_read
from mezanino.charges.schemas import (
    ChargeCreate,
    MemberChargeRead,
    StatementQuery,
    StatementRead,
)
from mezanino.core.i18n import LanguageDep, LocalizedText
from mezanino.core.spreadsheets import CsvResponse, build_csv_response
from mezanino.office.calendar import get_month
from mezanino.office.context import ContextDep

STATEMENT_FILE_NAME = LocalizedText(en="statement-{month}.csv", pt="extrato-{month}.csv")

router = APIRouter(tags=["charges"])


@router.get("/statement")
async def get_statement(
    query: Annotated[StatementQuery, Query()],
    context: ContextDep,
    actor: ActorDep,
    language: LanguageDep,
) -> StatementRead:
    """Return the statement of `month`, by default the current one."""
    return await statement.get_statement(
        context,
        member_id=actor.resolve_member_id(query.member_id),
        month=query.month or get_month(context.today),
        language=language,
    )


@router.get("/statement/export", response_class=CsvResponse)
async def export_statement(
    query: Annotated[StatementQuery, Query()],
    context: ContextDep,
    actor: ActorDep,
    language: LanguageDep,
) -> CsvResponse:
    month_statement = await get_statement(query, context, actor, language)
    return build_csv_response(
        statement.build_statement_rows(month_statement, language),
        download_name=STATEMENT_FILE_NAME.render(language, month=month_statement.month),
    )


@router.post("/charges", status_code=201)
async def create_charge(
    body: ChargeCreate,
    context: ContextDep,
    actor: StaffDep,
    language: LanguageDep,
    idempotency: IdempotencyDep,
) -> MemberChargeRead:
    charge = await service.create_manual_charge(context, actor=actor, create=body)
    return await idempotency.save_result(
        MemberChargeRead.build_from(build_charge_read(charge, language), member_id=charge.member_id)
    )
