from typing import Annotated

from fastapi import APIRouter, Query

from mezanino.audit.schemas import AuditEntryRead
from mezanino.auth.dependencies import AdminDep
from mezanino.core.i18n import LanguageDep
from mezanino.core.pagination import Page
from mezanino.members.schemas import MemberPageQuery
from mezanino.office.calendar import get_month
from mezanino.office.context import ContextDep
from mezanino.reports import audit_log, service
from mezanino.reports.schemas import OverviewRead, ReportQuery, ReportRead

router = APIRouter(tags=["reports"])


@router.get("/reports/overview")
async def get_overview(context: ContextDep, _actor: AdminDep) -> OverviewRead:
    return await service.get_overview(context)


@router.get("/reports")
async def get_report(
    query: Annotated[ReportQuery, Query()], context: ContextDep, _actor: AdminDep
) -> ReportRead:
    return await service.get_report(context, month=query.month or get_month(context.today))


@router.get("/audit-log")
async def list_audit_entries(
    query: Annotated[MemberPageQuery, Query()],
    context: ContextDep,
    _actor: AdminDep,
    language: LanguageDep,
) -> Page[AuditEntryRead]:
    return await audit_log.list_audit_entries(context, query=query, language=language)
