"""Reads and locks a record that belongs to a member: any model with a `member_id`."""

from functools import cache
from typing import Any, TypeVar, cast
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from mezanino.core.database import Entity
from mezanino.core.errors import NotFoundError
from mezanino.members.access import Actor
from mezanino.members.errors import MemberInactiveError
from mezanino.members.models import Member
from mezanino.office.context import ServiceContext

RecordT = TypeVar("RecordT", bound=Entity)


@cache
def build_record_statement(model: type[Entity], *, for_update: bool) -> Select[Any]:
    statement = select(model).where(model.id == bindparam("record_id"))
    if for_update:
        statement = statement.with_for_update(key_share=True)
    return statement.execution_options(populate_existing=True)


@cache
def build_owner_lock_statement(model: type[Entity]) -> Select[bool]:
    owner_id = select(model.__table__.c.member_id).where(model.id == bindparam("record_id"))
    statement = select(Member.active).where(Member.id == owner_id.scalar_subquery())
    return statement.with_for_update(key_share=True)


async def get_record(
    context: ServiceContext,
    model: type[RecordT],
    *,
    actor: Actor,
    record_id: UUID,
    for_update: bool = False,
) -> RecordT:
    statement = build_record_statement(model, for_update=for_update)
    record = await context.db_session.scalar(statement, {"record_id": record_id})
    if record is None or not actor.can_access(record.member_id):
        raise NotFoundError(table=model.__tablename__, record_id=record_id)
    return cast(RecordT, record)


async def lock_owner(context: ServiceContext, model: type[Entity], *, record_id: UUID) -> bool:
    """Take the lock of `lock_member` on a record's member. Return whether they are active."""
    statement = build_owner_lock_statement(model)
    return bool(await context.db_session.scalar(statement, {"record_id": record_id}))


async def lock_record(
    context: ServiceContext,
    model: type[RecordT],
    *,
    actor: Actor,
    record_id: UUID,
    require_active: bool = False,
) -> RecordT:
    """Read a record under its member's lock, so that a race's loser sees its new state."""
    is_owner_active = await lock_owner(context, model, record_id=record_id)
    record = await get_record(context, model, actor=actor, record_id=record_id)
    if require_active and not is_owner_active:
        raise MemberInactiveError(table=model.__tablename__, record_id=record_id)
    return record
