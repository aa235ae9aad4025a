from mezanino.core.errors import (
    ConflictError,
    NotFoundError,
)
from mezanino.core.i18n import LocalizedText


class EmailTakenError(ConflictError):
    code = "email_taken"
    field = "email"
    message = LocalizedText(
        en="Another account already uses this e-mail.", pt="Outra conta já usa este e-mail."
    )


class LastAdminError(ConflictError):
    code = "last_admin"
    message = LocalizedText(
        en="This is the last admin who can sign in. Make someone else an admin first.",
        pt="Esta é a última conta de administração ativa. Dê esse perfil a outra pessoa antes.",
    )


class CompanyNotFoundError(NotFoundError):
    code = "company_not_found"
    message = LocalizedText(en="This company no longer exists.", pt="Esta empresa não existe mais.")


class CompanyHasMembersError(ConflictError):
    code = "company_has_members"
    message = LocalizedText(
        en="Members are still billed to this company ({member_count}). Change their company first.",
        pt="Ainda há membros faturados para esta empresa ({member_count}). "
        "Altere a empresa deles antes.",
    )


class MemberInactiveError(ConflictError):
    code = "member_inactive"
    message = LocalizedText(
        en="This member's account is deactivated.", pt="A conta deste membro está desativada."
    )
