"""The web page that a reset or invitation link opens. Only submitting it uses up the token."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader
from pydantic import ValidationError

from mezanino.auth.errors import InvalidPasswordTokenError
from mezanino.auth.password_links import PASSWORD_PAGE_PATH, get_token_member_id
from mezanino.auth.router import confirm_password_reset
from mezanino.auth.schemas import MIN_PASSWORD_LENGTH, PasswordResetConfirmation
from mezanino.core.i18n import Language, LanguageDep, LocalizedText
from mezanino.core.runtime import RuntimeDep
from mezanino.core.validation_messages import render_validation_message
from mezanino.office.context import ContextDep

TEMPLATES = Environment(loader=PackageLoader("mezanino.auth"), autoescape=True)
HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}
TEXTS = {
    "tagline": LocalizedText(en="Your office, by the hour.", pt="Seu escritório, por hora."),
    "form_title": LocalizedText(en="Choose your password", pt="Escolha sua senha"),
    "label": LocalizedText(en="New password", pt="Nova senha"),
    "hint": LocalizedText(
        en="At least {min_length} characters.", pt="Pelo menos {min_length} caracteres."
    ),
    "submit": LocalizedText(en="Save password", pt="Salvar senha"),
    "saved_title": LocalizedText(en="Password saved", pt="Senha salva"),
    "saved_body": LocalizedText(
        en="Sign in to the app with your e-mail and this password.",
        pt="Entre no aplicativo com seu e-mail e esta senha.",
    ),
    "expired_title": LocalizedText(en="This link no longer works", pt="Este link não vale mais"),
    "expired_body": InvalidPasswordTokenError.message,
    "open_app": LocalizedText(en="Open Mezanino", pt="Abrir o Mezanino"),
}

router = APIRouter(include_in_schema=False)


def render_page(
    language: Language, *, state: str, error_message: str = "", status_code: int = 200
) -> HTMLResponse:
    html = TEMPLATES.get_template("password_page.html").render(
        language=language,
        state=state,
        error_message=error_message,
        min_length=MIN_PASSWORD_LENGTH,
        texts={
            name: text.render(language, min_length=MIN_PASSWORD_LENGTH)
            for name, text in TEXTS.items()
        },
    )
    return HTMLResponse(html, status_code, HEADERS)


@router.get(PASSWORD_PAGE_PATH)
async def show_password_page(
    context: ContextDep, language: LanguageDep, token: str = ""
) -> HTMLResponse:
    try:
        await get_token_member_id(context, token=token)
    except InvalidPasswordTokenError:
        return render_page(language, state="expired", status_code=410)
    return render_page(language, state="form")


@router.post(PASSWORD_PAGE_PATH)
async def submit_password_page(
    runtime: RuntimeDep,
    language: LanguageDep,
    token: str = "",
    password: Annotated[str, Form()] = "",
) -> HTMLResponse:
    try:
        confirmation = PasswordResetConfirmation(token=token, password=password)
        await confirm_password_reset(confirmation, runtime)
    except ValidationError as error:
        error_message = render_validation_message(error.errors()[0], language)
        return render_page(language, state="form", error_message=error_message, status_code=422)
    except InvalidPasswordTokenError:
        return render_page(language, state="expired", status_code=410)
    return render_page(language, state="saved")
