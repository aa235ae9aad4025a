"""Assigns a device's push token to the AuthSession that registered it last."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from mezanino.core.errors import UnauthorizedError
from mezanino.core.services import PushPlatform
from mezanino.members.access import Actor
from mezanino.notifications.models import PushToken
from mezanino.office.context import ServiceContext

TOKENS_STATEMENT = select(PushToken.token).where(PushToken.member_id == bindparam("member_id"))


async def list_push_tokens(context: ServiceContext, *, member_id: UUID) -> list[str]:
    return list(await context.db_session.scalars(TOKENS_STATEMENT, {"member_id": member_id}))


async def save_push_token(
    context: ServiceContext, *, actor: Actor, token: str, platform: PushPlatform
) -> None:
    is_replaced = (PushToken.auth_session_id == actor.auth_session_id) & (PushToken.token != token)
    # Deleting the previous member's row also deletes the pushes that are queued for them.
    is_reassigned = (PushToken.token == token) & (PushToken.member_id != actor.id)
    await context.db_session.execute(delete(PushToken).where(is_replaced | is_reassigned))
    values = {"platform": platform, "member_id": actor.id, "auth_session_id": actor.auth_session_id}
    try:
        await context.db_session.execute(
            insert(PushToken)
            .values(token=token, **values)
            .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
        )
    except IntegrityError as error:
        # The AuthSession was revoked after this request was authenticated.
        raise UnauthorizedError(auth_session_id=actor.auth_session_id) from error
