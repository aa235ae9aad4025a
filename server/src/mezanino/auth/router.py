"""Sign-in routes. Those that hash a password hold no database connection while hashing."""

from fastapi import APIRouter

from mezanino.auth import password_links, service
from mezanino.auth.dependencies import ActorDep, ClientAddressDep
from mezanino.auth.errors import InvalidCredentialsError
from mezanino.auth.passwords import hash_password, verify_password
from mezanino.auth.rate_limit import RateLimitKey, clear_attempts, count_attempt
from mezanino.auth.schemas import (
    AuthTokensRead,
    Credentials,
    PasswordResetConfirmation,
    PasswordResetRequest,
    TokenRefresh,
)
from mezanino.core.i18n import LanguageDep
from mezanino.core.runtime import RuntimeDep
from mezanino.office.context import ContextDep, open_context

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    body: Credentials, runtime: RuntimeDep, client_address: ClientAddressDep, language: LanguageDep
) -> AuthTokensRead:
    rate_limit_key = RateLimitKey("sign_in", body.email, client_address)
    async with open_context(runtime) as context:
        await count_attempt(context, rate_limit_key)
        member = await service.find_active_member(context, email=body.email)
    password_hash = member.password_hash if member else None
    is_verified = await verify_password(runtime.settings, body.password, password_hash)
    if member is None or not is_verified:
        raise InvalidCredentialsError
    async with open_context(runtime) as context:
        await clear_attempts(context, rate_limit_key)
        return await service.start_auth_session(context, verified_member=member, language=language)


@router.post("/refresh")
async def refresh_tokens(body: TokenRefresh, context: ContextDep) -> AuthTokensRead:
    return await service.refresh_auth_session(context, refresh_token=body.refresh_token)


@router.post("/logout", status_code=204)
async def sign_out(context: ContextDep, actor: ActorDep) -> None:
    await service.revoke_auth_session(context, actor=actor)


@router.post("/reset", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest, context: ContextDep, client_address: ClientAddressDep
) -> None:
    await count_attempt(context, RateLimitKey("password_reset", body.email, client_address))
    if member := await service.find_active_member(context, email=body.email):
        password_links.send_password_link(context, password_links.RESET_EMAIL, member=member)


@router.post("/reset/confirm", status_code=204)
async def confirm_password_reset(body: PasswordResetConfirmation, runtime: RuntimeDep) -> None:
    async with open_context(runtime) as context:
        await password_links.get_token_member_id(context, token=body.token)
    password_hash = await hash_password(runtime.settings, body.password)
    async with open_context(runtime) as context:
        await password_links.redeem_password_token(
            context, token=body.token, password_hash=password_hash
        )
