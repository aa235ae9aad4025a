"""Signs and verifies access and refresh tokens."""

import hashlib
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr

from mezanino.core.errors import UnauthorizedError
from mezanino.core.settings import Settings
from mezanino.members.access import Actor
from mezanino.members.models import Role

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def encode_claims(settings: Settings, **claims: object) -> str:
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_claims(secret: SecretStr, token: str, *, audience: str) -> dict[str, Any]:
    try:
        # PyJWT compares `exp` with the system time; callers compare it with the injected Clock.
        return jwt.decode(
            token,
            secret.get_secret_value(),
            [ALGORITHM],
            audience=audience,
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(cause=type(error).__name__) from error


def encode_access_token(settings: Settings, *, actor: Actor, now: datetime) -> str:
    return encode_claims(
        settings,
        aud="access",
        sub=str(actor.id),
        role=actor.role,
        sid=str(actor.auth_session_id),
        exp=now + ACCESS_TOKEN_LIFETIME,
    )


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_access_token(secret: SecretStr, token: str) -> tuple[Actor, int]:
    """Return the actor and the `exp` claim. Expiry and revocation are checked on every request."""
    claims = decode_claims(secret, token, audience="access")
    return Actor(UUID(claims["sub"]), Role(claims["role"]), UUID(claims["sid"])), claims["exp"]


def decode_access_token(settings: Settings, token: str, *, now: datetime) -> Actor:
    actor, expiry_timestamp = verify_access_token(settings.jwt_secret, token)
    if expiry_timestamp <= now.timestamp():
        raise UnauthorizedError(exp=expiry_timestamp, now=now)
    return actor


def encode_refresh_token(
    settings: Settings, *, auth_session_id: UUID, previous_token_hash: str
) -> str:
    """Derive a token from its predecessor, so that a repeated refresh returns the same token."""
    return encode_claims(settings, aud="refresh", sid=str(auth_session_id), jti=previous_token_hash)


def decode_refresh_token(settings: Settings, token: str) -> UUID:
    """Return the id of the token's AuthSession."""
    return UUID(decode_claims(settings.jwt_secret, token, audience="refresh")["sid"])
