from fastapi import APIRouter, Response

from mezanino.auth.dependencies import ActorDep
from mezanino.calendar_feeds import service
from mezanino.calendar_feeds.document import render_feed
from mezanino.calendar_feeds.schemas import CalendarFeedRead
from mezanino.core.fields import Token
from mezanino.office.context import ContextDep

router = APIRouter(tags=["calendar feed"])


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.get("/me/calendar-feed")
async def get_calendar_feed(context: ContextDep, actor: ActorDep) -> CalendarFeedRead:
    return await service.get_feed_link(context, member_id=actor.id)


@router.put("/me/calendar-feed")
async def create_calendar_feed(context: ContextDep, actor: ActorDep) -> CalendarFeedRead:
    return await service.create_feed(context, member_id=actor.id)


@router.delete("/me/calendar-feed")
async def revoke_calendar_feed(context: ContextDep, actor: ActorDep) -> CalendarFeedRead:
    return await service.revoke_feed(context, member_id=actor.id)


@router.get(service.FEED_PATH, response_class=CalendarResponse)
async def download_calendar_feed(token: Token, context: ContextDep) -> CalendarResponse:
    """Serve a calendar app, which cannot sign in: `token` is the only credential."""
    feed = await service.get_feed_by_token(context, token=token)
    return CalendarResponse(await render_feed(context, feed), headers={"Cache-Control": "no-store"})
