from enum import StrEnum

from mezanino.core.schemas import ResponseModel
from mezanino.members.schemas import MemberRead


class BlockerKind(StrEnum):
    UNPAID_INVOICES = "unpaid_invoices"
    UNINVOICED_AMOUNT = "uninvoiced_amount"
    UNINVOICED_CREDIT = "uninvoiced_credit"
    FUTURE_RESERVATIONS = "future_reservations"
    OPEN_SESSION = "open_session"


class DeletionBlockerRead(ResponseModel):
    kind: BlockerKind
    message: str


class DeletionStatusRead(ResponseModel):
    member: MemberRead
    blockers: list[DeletionBlockerRead]
