from typing import Annotated

from fastapi import APIRouter, Depends

from mezanino.auth import accounts
from mezanino.auth.dependencies import authenticate_in_own_transaction
from mezanino.auth.errors import WrongCurrentPasswordError
from mezanino.auth.passwords import hash_password, verify_password
from mezanino.auth.rate_limit import RateLimitKey, clear_attempts, count_attempt
from mezanino.auth.schemas import PasswordChange
from mezanino.core.runtime import RuntimeDep
from mezanino.members.access import Actor
from mezanino.members.service import get_member
from mezanino.office.context import open_context

router = APIRouter(tags=["auth"])


@router.post("/me/password", status_code=204)
async def change_password(
    body: PasswordChange,
    runtime: RuntimeDep,
    actor: Annotated[Actor, Depends(authenticate_in_own_transaction)],
) -> None:
    """Change the caller's password, and sign out their other devices."""
    async with open_context(runtime) as context:
        member = await get_member(context, member_id=actor.id)
        # Only the account's own sessions count here, so the limit ignores the client address.
        rate_limit_key = RateLimitKey("password_change", member.email, client_address="")
        await count_attempt(context, rate_limit_key)
    if not await verify_password(runtime.settings, body.current_password, member.password_hash):
        raise WrongCurrentPasswordError
    new_hash = await hash_password(runtime.settings, body.new_password)
    async with open_context(runtime) as context:
        await accounts.change_password(
            context, actor=actor, verified_hash=member.password_hash, new_hash=new_hash
        )
        await clear_attempts(context, rate_limit_key)
