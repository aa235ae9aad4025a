from mezanino.core.fields import Email, Name, Phone, ShortText
from mezanino.core.schemas import RequestModel, ResponseModel


class MemberRow(RequestModel):
    line: int
    name: Name
    email: Email
    phone: Phone = ""
    company: ShortText = ""


class PreviewRowRead(ResponseModel):
    line: int
    name: str
    email: str
    phone: str
    company: str
    is_new: bool


class MemberImportRead(ResponseModel):
    """`previewRows` holds the first rows of a preview, new members first. An import has none."""

    new_member_count: int
    existing_member_count: int
    new_company_count: int
    ignored_columns: list[str]
    preview_rows: list[PreviewRowRead]
