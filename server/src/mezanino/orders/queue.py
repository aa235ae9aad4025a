"""The listing that orders and print jobs share."""

from collections.abc import Callable
from functools import cache
from typing import Any

from sqlalchemy import Select, TextClause, select
from sqlalchemy.orm import Bundle

from mezanino.core.pagination import ItemT, Page, SortColumns, fetch_page
from mezanino.members.access import Actor
from mezanino.members.models import Member
from mezanino.members.schemas import MemberPageQuery
from mezanino.office.calendar import get_day_interval
from mezanino.office.context import ServiceContext
from mezanino.orders.models import QueueEntry


@cache
def build_rows_statement(model: type[QueueEntry]) -> Select[Any]:
    member_name = select(Member.name).where(Member.id == model.member_id).label("member_name")
    return select(Bundle("entry", *model.__table__.columns, member_name))


async def list_entries(
    context: ServiceContext,
    model: type[QueueEntry],
    *,
    actor: Actor,
    query: MemberPageQuery,
    state_condition: TextClause | None,
    is_done_today: bool,
    build_item: Callable[[Any], ItemT],
) -> Page[ItemT]:
    """List one member's entries or, for staff who name no member, the whole office's.

    Without `state_condition` the list is a history, newest first. With it the list is a queue,
    oldest first, or, if `is_done_today`, the entries last changed today, latest first.
    """
    statement = build_rows_statement(model)
    order_by: SortColumns = [model.sequence_number]
    if query.member_id or not actor.is_staff:
        statement = statement.where(model.member_id == actor.resolve_member_id(query.member_id))
    if state_condition is not None:
        statement = statement.where(state_condition)
    if is_done_today:
        day_start, day_end = get_day_interval(context.office, context.today)
        statement = statement.where(model.updated_at >= day_start, model.updated_at < day_end)
        order_by = [model.updated_at, model.sequence_number]
    return await fetch_page(
        context.db_session,
        statement,
        query=query,
        order_by=order_by,
        descending=state_condition is None or is_done_today,
        build_item=build_item,
    )
