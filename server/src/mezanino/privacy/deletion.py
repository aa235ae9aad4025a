"""Erases a member. Foreign keys cascade to their records, and detach their invoices."""

from uuid import UUID

from sqlalchemy import delete, select, union_all

from mezanino.audit.service import AuditAction, record_audit_entry
from mezanino.auth.service import revoke_member_auth_sessions
from mezanino.core.events import Topic, publish_event
from mezanino.core.file_storage import delete_file_after_commit
from mezanino.core.i18n import Language
from mezanino.core.idempotency import IdempotencyRecord
from mezanino.front_desk.models import Alert
from mezanino.invoices.slips import delete_member_slips
from mezanino.members.access import Actor
from mezanino.members.administration import require_not_last_admin
from mezanino.members.models import Member
from mezanino.members.service import get_member, lock_member
from mezanino.office.context import ServiceContext
from mezanino.printing.models import PrintJob
from mezanino.privacy.blockers import list_deletion_blockers
from mezanino.privacy.errors import DeletionBlockedError

MEMBER_DELETED = AuditAction(
    code="member.deleted",
    en="Deleted an account and its personal data",
    pt="Excluiu uma conta e seus dados pessoais",
)


async def delete_member_files(context: ServiceContext, *, member_id: UUID) -> None:
    statement = union_all(
        select(PrintJob.file_path).where(PrintJob.member_id == member_id),
        select(Alert.photo_path).where(Alert.member_id == member_id),
    )
    for file_path in await context.db_session.scalars(statement):
        if file_path:
            delete_file_after_commit(context.db_session, file_path=file_path)


async def delete_member(
    context: ServiceContext, *, actor: Actor, member_id: UUID, language: Language
) -> Member:
    await lock_member(context, member_id=member_id)
    member = await get_member(context, member_id=member_id)
    await require_not_last_admin(context, member=member)
    if blockers := await list_deletion_blockers(context, member_id=member_id, language=language):
        raise DeletionBlockedError(blockers)
    # `enqueue_pushes` locks push tokens before their member, so the tokens are deleted first.
    await revoke_member_auth_sessions(context, member_id=member_id)
    # FOR UPDATE also blocks inserts that refer to the member, so no file is added after this.
    await context.db_session.execute(select(Member.id).filter_by(id=member_id).with_for_update())
    await delete_member_files(context, member_id=member_id)
    await delete_member_slips(context, member_id=member_id)
    record_audit_entry(context, MEMBER_DELETED, actor_id=actor.id)
    # The stored responses to staff requests repeat the member's name and records.
    await context.db_session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.response_body.contains(str(member_id)))
    )
    await context.db_session.execute(delete(Member).filter_by(id=member_id))
    for topic in Topic:
        publish_event(context.db_session, topic, member_id=member_id)
    return member
