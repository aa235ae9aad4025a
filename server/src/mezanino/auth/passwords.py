"""Password hashing. bcrypt-sha256 hashes the whole password; plain bcrypt reads only 72 bytes."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

from mezanino.core.settings import DatabaseSettings

# One thread per process, so that a burst of sign-ins cannot take every core from other requests.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hashing")


def build_crypt_context(settings: DatabaseSettings) -> CryptContext:
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=settings.bcrypt_rounds)


async def hash_password(settings: DatabaseSettings, password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        HASHING_EXECUTOR, build_crypt_context(settings).hash, password
    )


async def verify_password(
    settings: DatabaseSettings, password: str, password_hash: str | None
) -> bool:
    """Check `password`. A missing hash takes as long, so timing does not reveal an account."""
    if password_hash is None:
        await hash_password(settings, password)
        return False
    return await asyncio.get_running_loop().run_in_executor(
        HASHING_EXECUTOR, build_crypt_context(settings).verify, password, password_hash
    )
