"""Stores the result of a create request under its Idempotency-Key, and replays it on a retry."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from fastapi import Request, Response
from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import ForeignKey, UniqueConstraint, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from mezanino.core.database import Entity
from mezanino.core.errors import ConflictError
from mezanino.core.i18n import LocalizedText
from mezanino.core.runtime import Runtime, open_transaction

KEY_RETENTION = timedelta(hours=24)
HASH_CHUNK_BYTES = 1024 * 1024

ResultT = TypeVar("ResultT", bound=BaseModel)


class IdempotencyRecord(Entity):
    __tablename__ = "idempotency_records"
    __table_args__ = (UniqueConstraint("caller_id", "route", "key"),)

    # An immediate check would share-lock the caller's row before `lock_member`, and so deadlock
    # with that member's deletion or change of e-mail address.
    caller_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED")
    )
    route: Mapped[str]
    key: Mapped[str]
    request_hash: Mapped[str]
    response_body: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)


CLAIM_STATEMENT = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.id)
SAVE_STATEMENT = update(IdempotencyRecord).where(IdempotencyRecord.id == bindparam("record_id"))


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"
    message = LocalizedText(
        en="This request was already sent with other details.",
        pt="Esta solicitação já foi enviada com outros dados.",
    )


class RepeatedRequestError(Exception):
    """Skips the route; `replay_response` answers with the first result."""

    def __init__(self, record: IdempotencyRecord) -> None:
        super().__init__(f"request repeats idempotency record id={record.id}")
        self.response_body = record.response_body


async def replay_response(request: Request, error: RepeatedRequestError) -> Response:
    status_code = request.scope["route"].status_code or 200
    return Response(error.response_body, status_code, media_type="application/json")


@dataclass(frozen=True)
class IdempotencyClaim:
    db_session: AsyncSession
    record_id: UUID | None

    async def save_result(self, result: ResultT) -> ResultT:
        if self.record_id:
            connection = await self.db_session.connection()
            values = {"record_id": self.record_id, "response_body": result.model_dump_json()}
            await connection.execute(SAVE_STATEMENT, values)
        return result


async def hash_request_body(request: Request) -> str:
    """Hash the body. A form is hashed by field, because its multipart boundary is random."""
    if not request.headers.get("content-type", "").startswith(("multipart/", "application/x-www")):
        return hashlib.sha256(await request.body()).hexdigest()
    digest = hashlib.sha256()
    for name, value in (await request.form()).multi_items():
        if isinstance(value, str):
            digest.update(to_json([name, value]))
            continue
        while chunk := await value.read(HASH_CHUNK_BYTES):
            digest.update(chunk)
        await value.seek(0)
    return digest.hexdigest()


async def claim_idempotency_key(
    db_session: AsyncSession, *, request: Request, key: str | None, caller_id: UUID, now: datetime
) -> IdempotencyClaim:
    """Claim `key`. A concurrent request with the same key waits here on the unique index."""
    if key is None:
        return IdempotencyClaim(db_session, record_id=None)
    identity = {"caller_id": caller_id, "route": request.scope["raw_path"].decode(), "key": key}
    request_hash = await hash_request_body(request)
    connection = await db_session.connection()
    values = {**identity, "request_hash": request_hash, "created_at": now}
    if record_id := await connection.scalar(CLAIM_STATEMENT, values):
        return IdempotencyClaim(db_session, record_id)
    record = (await db_session.scalars(select(IdempotencyRecord).filter_by(**identity))).one()
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError(key=key)
    raise RepeatedRequestError(record)


async def delete_expired_idempotency_records(runtime: Runtime) -> None:
    cutoff = runtime.services.clock.get_now() - KEY_RETENTION
    async with open_transaction(runtime) as db_session:
        await db_session.execute(
            delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff)
        )
