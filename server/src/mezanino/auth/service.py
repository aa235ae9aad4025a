"""Starts, refreshes, checks and revokes AuthSessions."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from mezanino.auth import tokens
from mezanino.auth.errors import InvalidCredentialsError
from mezanino.auth.models import AuthSession
from mezanino.auth.schemas import AuthTokensRead
from mezanino.core.errors import UnauthorizedError
from mezanino.core.events import notify_revocation
from mezanino.core.i18n import Language
from mezanino.members.access import Actor
from mezanino.members.models import Member
from mezanino.members.schemas import MemberRead
from mezanino.members.service import get_member, lock_member
from mezanino.office.context import ServiceContext

AUTH_SESSION_IDLE_TIMEOUT = timedelta(days=60)
AUTH_SESSION_STATEMENT = select(AuthSession.id).where(AuthSession.id == bindparam("id"))


async def find_active_member(context: ServiceContext, *, email: str) -> Member | None:
    statement = select(Member).where(Member.email == email, Member.active)
    return (await context.db_session.scalars(statement)).one_or_none()


def issue_tokens(
    context: ServiceContext, *, auth_session: AuthSession, member: Member
) -> AuthTokensRead:
    refresh_token = tokens.encode_refresh_token(
        context.settings,
        auth_session_id=auth_session.id,
        previous_token_hash=auth_session.previous_refresh_token_hash or "",
    )
    auth_session.refresh_token_hash = tokens.hash_token(refresh_token)
    auth_session.expires_at = context.now + AUTH_SESSION_IDLE_TIMEOUT
    actor = Actor(member.id, member.role, auth_session.id)
    return AuthTokensRead(
        access_token=tokens.encode_access_token(context.settings, actor=actor, now=context.now),
        refresh_token=refresh_token,
        member=MemberRead.model_validate(member),
    )


async def start_auth_session(
    context: ServiceContext, *, verified_member: Member, language: Language
) -> AuthTokensRead:
    """Sign in a member whose password was verified against an earlier read of their row."""
    await lock_member(context, member_id=verified_member.id)
    member = await get_member(context, member_id=verified_member.id)
    if not member.active or member.password_hash != verified_member.password_hash:
        raise InvalidCredentialsError
    member.language = language
    auth_session = AuthSession(id=uuid4(), member_id=member.id)
    context.db_session.add(auth_session)
    return issue_tokens(context, auth_session=auth_session, member=member)


async def refresh_auth_session(context: ServiceContext, *, refresh_token: str) -> AuthTokensRead:
    """Rotate the refresh token. The previous one stays valid until its successor is used."""
    auth_session_id = tokens.decode_refresh_token(context.settings, refresh_token)
    auth_session = await context.db_session.get(AuthSession, auth_session_id, with_for_update=True)
    if auth_session is None or auth_session.expires_at <= context.now:
        raise UnauthorizedError(auth_session_id=auth_session_id)
    token_hash = tokens.hash_token(refresh_token)
    valid_hashes = (auth_session.refresh_token_hash, auth_session.previous_refresh_token_hash)
    if token_hash not in valid_hashes:
        raise UnauthorizedError(auth_session_id=auth_session_id)
    auth_session.previous_refresh_token_hash = token_hash
    member = await get_member(context, member_id=auth_session.member_id)
    return issue_tokens(context, auth_session=auth_session, member=member)


async def require_auth_session(db_session: AsyncSession, *, actor: Actor) -> None:
    if not await db_session.scalar(AUTH_SESSION_STATEMENT, {"id": actor.auth_session_id}):
        raise UnauthorizedError(auth_session_id=actor.auth_session_id)


async def authenticate_access_token(context: ServiceContext, *, access_token: str) -> Actor:
    actor = tokens.decode_access_token(context.settings, access_token, now=context.now)
    await require_auth_session(context.db_session, actor=actor)
    return actor


async def revoke_auth_session(context: ServiceContext, *, actor: Actor) -> None:
    await context.db_session.execute(
        delete(AuthSession).where(AuthSession.id == actor.auth_session_id)
    )
    await notify_revocation(context.db_session)


async def revoke_member_auth_sessions(
    context: ServiceContext, *, member_id: UUID, kept_auth_session_id: UUID | None = None
) -> None:
    await context.db_session.execute(
        delete(AuthSession).where(
            AuthSession.member_id == member_id,
            AuthSession.id.is_distinct_from(kept_auth_session_id),
        )
    )
    await notify_revocation(context.db_session)
