"""Adds the members of a parsed file. A member who already has an account is left unchanged."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import Text, any_, bindparam, insert, select
from sqlalchemy.dialects.postgresql import ARRAY

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.core.events import Topic, publish_event
from mezanino.core.i18n import Language
from mezanino.core.search import strip_accents
from mezanino.members.access import Actor
from mezanino.members.importing.parser import MemberFile
from mezanino.members.importing.schemas import MemberImportRead, MemberRow, PreviewRowRead
from mezanino.members.models import Company, Member
from mezanino.office.context import ServiceContext
from mezanino.office.service import lock_office

MAX_PREVIEW_ROW_COUNT = 50
# Each flush returns control to the event loop, so a large import does not stall other requests.
BATCH_SIZE = 100
EXISTING_EMAILS_STATEMENT = select(Member.email).where(
    Member.email == any_(bindparam("emails", type_=ARRAY(Text)))
)

MEMBERS_IMPORTED = AuditAction(
    code="members.imported",
    en="Imported members from a file ({member_count})",
    pt="Importou membros de um arquivo ({member_count})",
)


@dataclass(frozen=True)
class ImportPlan:
    """`company_ids` maps the key of each existing or new company to its id."""

    new_rows: list[MemberRow]
    existing_rows: list[MemberRow]
    new_companies: list[dict[str, object]]
    company_ids: dict[str, UUID]
    ignored_columns: list[str]

    def build_result(self, preview_rows: list[PreviewRowRead]) -> MemberImportRead:
        return MemberImportRead(
            new_member_count=len(self.new_rows),
            existing_member_count=len(self.existing_rows),
            new_company_count=len(self.new_companies),
            ignored_columns=self.ignored_columns,
            preview_rows=preview_rows,
        )


def build_company_key(name: str) -> str:
    return " ".join(strip_accents(name).casefold().split())


async def plan_import(context: ServiceContext, member_file: MemberFile) -> ImportPlan:
    parameters = {"emails": [row.email for row in member_file.rows]}
    existing_emails = set(await context.db_session.scalars(EXISTING_EMAILS_STATEMENT, parameters))
    companies = await context.db_session.execute(select(Company.name, Company.id))
    plan = ImportPlan(
        new_rows=[row for row in member_file.rows if row.email not in existing_emails],
        existing_rows=[row for row in member_file.rows if row.email in existing_emails],
        new_companies=[],
        company_ids={build_company_key(name): company_id for name, company_id in companies},
        ignored_columns=member_file.ignored_columns,
    )
    for row in plan.new_rows:
        company_key = build_company_key(row.company)
        if company_key and company_key not in plan.company_ids:
            plan.company_ids[company_key] = uuid4()
            plan.new_companies.append({"id": plan.company_ids[company_key], "name": row.company})
    return plan


async def preview_import(context: ServiceContext, *, member_file: MemberFile) -> MemberImportRead:
    plan = await plan_import(context, member_file)
    rows = (plan.new_rows + plan.existing_rows)[:MAX_PREVIEW_ROW_COUNT]
    return plan.build_result(
        [
            PreviewRowRead.build_from(row, is_new=index < len(plan.new_rows))
            for index, row in enumerate(rows)
        ]
    )


async def import_members(
    context: ServiceContext,
    *,
    actor: Actor,
    member_file: MemberFile,
    language: Language,
    send_invitation: Callable[[ServiceContext, Member], None] | None,
) -> MemberImportRead:
    await lock_office(context)
    plan = await plan_import(context, member_file)
    if plan.new_companies:
        await context.db_session.execute(insert(Company), plan.new_companies)
    for start_index in range(0, len(plan.new_rows), BATCH_SIZE):
        members = [
            Member(
                name=row.name,
                email=row.email,
                phone=row.phone,
                company_id=plan.company_ids.get(build_company_key(row.company)),
                language=language,
                created_at=context.now,
            )
            for row in plan.new_rows[start_index : start_index + BATCH_SIZE]
        ]
        context.db_session.add_all(members)
        await context.db_session.flush()
        if send_invitation:
            for member in members:
                send_invitation(context, member)
    if member_count := len(plan.new_rows):
        record_audit_entry(context, MEMBERS_IMPORTED, actor_id=actor.id, member_count=member_count)
        publish_event(context.db_session, Topic.MEMBERS, member_id=actor.id)
    return plan.build_result(preview_rows=[])
