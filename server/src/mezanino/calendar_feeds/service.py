"""Creates and revokes the private link of a member's calendar feed."""

import secrets
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from mezanino.calendar_feeds.models import CalendarFeed
from mezanino.calendar_feeds.schemas import CalendarFeedRead
from mezanino.core.errors import NotFoundError
from mezanino.core.events import Topic, publish_event
from mezanino.members.models import Member
from mezanino.office.context import ServiceContext

FEED_PATH = "/calendar.ics"
FEED_STATEMENT = (
    select(CalendarFeed).join(Member).where(CalendarFeed.token == bindparam("token"), Member.active)
)


async def get_feed_link(context: ServiceContext, *, member_id: UUID) -> CalendarFeedRead:
    token = await context.db_session.scalar(
        select(CalendarFeed.token).where(CalendarFeed.member_id == member_id)
    )
    url = token and context.settings.build_public_url(f"{FEED_PATH}?token={token}")
    return CalendarFeedRead(url=url)


async def create_feed(context: ServiceContext, *, member_id: UUID) -> CalendarFeedRead:
    """Create the member's link, or return the existing one."""
    await context.db_session.execute(
        insert(CalendarFeed)
        .values(member_id=member_id, token=secrets.token_urlsafe(32), created_at=context.now)
        .on_conflict_do_nothing()
    )
    publish_event(context.db_session, Topic.MEMBERS, member_id=member_id)
    return await get_feed_link(context, member_id=member_id)


async def revoke_feed(context: ServiceContext, *, member_id: UUID) -> CalendarFeedRead:
    await context.db_session.execute(delete(CalendarFeed).filter_by(member_id=member_id))
    publish_event(context.db_session, Topic.MEMBERS, member_id=member_id)
    return CalendarFeedRead(url=None)


async def get_feed_by_token(context: ServiceContext, *, token: str) -> CalendarFeed:
    feed = await context.db_session.scalar(FEED_STATEMENT, {"token": token})
    if feed is None:
        raise NotFoundError
    return feed
