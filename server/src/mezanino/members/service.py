from uuid import UUID

from sqlalchemy import bindparam, select

from mezanino.core.errors import NotFoundError
from mezanino.core.events import Topic, publish_event
from mezanino.core.updates import apply_changes
from mezanino.members.errors import MemberInactiveError
from mezanino.members.models import Member
from mezanino.members.schemas import ProfileUpdate
from mezanino.office.context import ServiceContext

LOCK_STATEMENT = (
    select(Member.active).where(Member.id == bindparam("member_id")).with_for_update(key_share=True)
)


async def get_member(context: ServiceContext, *, member_id: UUID) -> Member:
    member = await context.db_session.get(Member, member_id)
    if member is None:
        raise NotFoundError(member_id=member_id)
    return member


async def lock_member(
    context: ServiceContext, *, member_id: UUID, require_active: bool = False
) -> None:
    """Serialize changes to one member's minutes and money. Take it before any other row lock."""
    is_active = await context.db_session.scalar(LOCK_STATEMENT, {"member_id": member_id})
    if is_active is None:
        raise NotFoundError(member_id=member_id)
    if require_active and not is_active:
        raise MemberInactiveError(member_id=member_id)


async def update_profile(
    context: ServiceContext, *, member_id: UUID, update: ProfileUpdate
) -> Member:
    member = await get_member(context, member_id=member_id)
    changes = update.get_changes()
    changes.pop("prefs", None)
    if update.prefs:
        changes |= {f"notify_{name}": value for name, value in update.prefs.get_changes().items()}
    apply_changes(member, changes)
    publish_event(context.db_session, Topic.MEMBERS, member_id=member_id)
    return member
