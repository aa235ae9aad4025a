from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints

from mezanino.charges.models import ChargeCategory, ChargeKind
from mezanino.core.errors import InvalidInputError
from mezanino.core.fields import MAX_AMOUNT_CENTS, Name
from mezanino.core.i18n import LocalizedText
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel


class ZeroAmountError(InvalidInputError):
    message = LocalizedText(en="The amount cannot be zero.", pt="O valor não pode ser zero.")


def validate_nonzero(amount_cents: int) -> int:
    if amount_cents == 0:
        raise ZeroAmountError
    return amount_cents


Month = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
SignedCents = Annotated[
    int,
    Field(strict=True, ge=-MAX_AMOUNT_CENTS, le=MAX_AMOUNT_CENTS),
    AfterValidator(validate_nonzero),
]


class ChargeDetails(BaseModel):
    """The columns of a charge that describe it in any language."""

    model_config = ConfigDict(from_attributes=True)

    id: UUID
    kind: ChargeKind
    ref_id: UUID | None
    description: str
    quantity: int
    is_covered_by_package: bool
    amount_cents: int
    occurred_at: datetime


class ManualLine(RequestModel):
    """A typed charge. A negative `amountCents` is a credit."""

    label: Name
    amount_cents: SignedCents


class ChargeCreate(ManualLine):
    """With an earlier `month`, the charge counts in that month instead of the current one."""

    member_id: UUID
    month: Month | None = None


class StatementQuery(RequestModel):
    month: Month | None = None
    member_id: UUID | None = None


class ChargeRead(ResponseModel):
    """`label` and `kindLabel` are in the request's language. `quantity` is minutes or pages."""

    id: UUID
    kind: ChargeKind
    category: ChargeCategory
    ref_id: UUID | None
    label: str
    kind_label: str
    quantity: int
    is_covered_by_package: bool
    amount_cents: int
    occurred_at: OfficeTimestamp


class MemberChargeRead(ChargeRead):
    # Deleting a member erases the stored idempotent responses that hold their id.
    member_id: UUID


class CategoryTotalRead(ResponseModel):
    category: ChargeCategory
    total_cents: int


class StatementRead(ResponseModel):
    """One month's charges, newest first."""

    month: str
    lines: list[ChargeRead]
    categories: list[CategoryTotalRead]
    total_cents: int
