from uuid import UUID

from mezanino.core.fields import Name, Phone, ShortText
from mezanino.core.i18n import Language
from mezanino.core.pagination import PageQuery
from mezanino.core.schemas import OfficeTimestamp, ResponseModel, UpdateModel
from mezanino.members.models import Role


class MemberPageQuery(PageQuery):
    """Query parameters of a list of one member's records. Staff pass `memberId`."""

    member_id: UUID | None = None


class MemberQuery(PageQuery):
    q: ShortText = ""
    role: Role | None = None
    active: bool | None = None


class CompanyRead(ResponseModel):
    id: UUID
    name: str
    tax_id: str


class PrefsRead(ResponseModel):
    front_desk: bool
    notices: bool
    cancellation_deadline: bool
    booking_start: bool
    package_balance: bool


class MemberRead(ResponseModel):
    id: UUID
    email: str
    name: str
    phone: str
    tax_id: str
    company_id: UUID | None
    company: CompanyRead | None
    role: Role
    active: bool
    language: Language
    prefs: PrefsRead
    deletion_requested: bool
    created_at: OfficeTimestamp


class DirectoryMemberRead(MemberRead):
    is_checked_in: bool = False


class PrefsUpdate(UpdateModel):
    front_desk: bool | None = None
    notices: bool | None = None
    cancellation_deadline: bool | None = None
    booking_start: bool | None = None
    package_balance: bool | None = None


class ProfileUpdate(UpdateModel):
    name: Name | None = None
    phone: Phone | None = None
    language: Language | None = None
    prefs: PrefsUpdate | None = None
