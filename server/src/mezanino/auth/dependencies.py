"""Route dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mezanino.auth.service import authenticate_access_token
from mezanino.core.errors import ForbiddenError, UnauthorizedError
from mezanino.core.fields import Name
from mezanino.core.idempotency import IdempotencyClaim, claim_idempotency_key
from mezanino.core.runtime import RuntimeDep
from mezanino.members.access import Actor
from mezanino.members.models import Role
from mezanino.office.context import ContextDep, open_context

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_actor(bearer: BearerDep, context: ContextDep) -> Actor:
    if bearer is None:
        raise UnauthorizedError(authorization=None)
    return await authenticate_access_token(context, access_token=bearer.credentials)


ActorDep = Annotated[Actor, Depends(get_actor)]


async def authenticate_in_own_transaction(bearer: BearerDep, runtime: RuntimeDep) -> Actor:
    """Identify the caller, and release the database connection that ActorDep would keep."""
    async with open_context(runtime) as context:
        return await get_actor(bearer, context)


async def require_staff(actor: ActorDep) -> Actor:
    if not actor.is_staff:
        raise ForbiddenError(role=actor.role, required_role=Role.STAFF)
    return actor


async def require_admin(actor: ActorDep) -> Actor:
    if actor.role is not Role.ADMIN:
        raise ForbiddenError(role=actor.role, required_role=Role.ADMIN)
    return actor


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


async def get_idempotency_claim(
    request: Request,
    context: ContextDep,
    actor: ActorDep,
    key: Annotated[Name | None, Header(alias="Idempotency-Key")] = None,
) -> IdempotencyClaim:
    return await claim_idempotency_key(
        context.db_session, request=request, key=key, caller_id=actor.id, now=context.now
    )


StaffDep = Annotated[Actor, Depends(require_staff)]
AdminDep = Annotated[Actor, Depends(require_admin)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
IdempotencyDep = Annotated[IdempotencyClaim, Depends(get_idempotency_claim)]
