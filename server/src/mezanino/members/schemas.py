from uuid import UUID

from mezanino.core.fields import Email, Name, Phone, ShortText
from mezanino.core.i18n import Language
from mezanino.core.pagination import PageQuery
from mezanino.core.schemas import OfficeTimestamp, RequestModel, ResponseModel, UpdateModel
from mezanino.core.tax_ids import Cnpj, TaxId
from mezanino.members.models import Role


class MemberPageQuery(PageQuery):
    """Query parameters of a list of one member's records. Staff pass `memberId`."""

    member_id: UUID | None = None


class MemberQuery(PageQuery):
    q: ShortText = ""
    role: Role | None = None
    active: bool | None = None
    company_id: UUID | None = None
    is_invitation_pending: bool | None = None


class CompanyQuery(PageQuery):
    q: ShortText = ""


class CompanyCreate(RequestModel):
    name: Name
    tax_id: Cnpj = ""


class CompanyUpdate(UpdateModel):
    name: Name | None = None
    tax_id: Cnpj | None = None


class CompanyRead(ResponseModel):
    id: UUID
    name: str
    tax_id: str


class DirectoryCompanyRead(CompanyRead):
    member_count: int


class MemberCreate(RequestModel):
    """`language` is that of the invitation. It defaults to the language of the request."""

    name: Name
    email: Email
    role: Role = Role.MEMBER
    phone: Phone = ""
    tax_id: TaxId = ""
    company_id: UUID | None = None
    language: Language | None = None


class MemberUpdate(UpdateModel):
    nullable_fields = frozenset({"company_id"})

    name: Name | None = None
    email: Email | None = None
    role: Role | None = None
    phone: Phone | None = None
    tax_id: TaxId | None = None
    company_id: UUID | None = None
    active: bool | None = None


class PrefsRead(ResponseModel):
    front_desk: bool
    notices: bool
    cancellation_deadline: bool
    reservation_start: bool
    package_balance: bool


class MemberRead(ResponseModel):
    id: UUID
    auth_id: UUID
    email: str
    name: str
    phone: str
    tax_id: str
    company_id: UUID | None
    company: CompanyRead | None
    role: Role
    active: bool
    is_invitation_pending: bool
    language: Language
    prefs: PrefsRead
    deletion_requested: bool
    created_at: OfficeTimestamp


class ProfileRead(MemberRead):
    push_tokens: list[str]


class DirectoryMemberRead(MemberRead):
    is_checked_in: bool = False


class PrefsUpdate(UpdateModel):
    front_desk: bool | None = None
    notices: bool | None = None
    cancellation_deadline: bool | None = None
    reservation_start: bool | None = None
    package_balance: bool | None = None


class ProfileUpdate(UpdateModel):
    name: Name | None = None
    phone: Phone | None = None
    language: Language | None = None
    prefs: PrefsUpdate | None = None
