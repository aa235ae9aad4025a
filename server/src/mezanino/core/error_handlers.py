"""Maps exceptions to `{code, message, fields}` responses."""

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from mezanino.core import errors
from mezanino.core.body_limit import BodyTooLargeError
from mezanino.core.i18n import get_request_language
from mezanino.core.request_log import REQUEST_ID_HEADER
from mezanino.core.schemas import ResponseModel
from mezanino.core.validation_messages import render_validation_message

# Connection exception, transaction rollback, insufficient resources, object not in
# prerequisite state, operator intervention.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "40", "53", "55", "57")

logger = structlog.get_logger()


class ErrorRead(ResponseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


async def handle_domain_error(request: Request, error: errors.DomainError) -> JSONResponse:
    message = error.message.render(await get_request_language(request), **error.values)
    body = {"code": error.code, "message": message, **error.build_extra_body()}
    if error.field:
        body["fields"] = {error.field: message}
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
    return JSONResponse(body, error.status_code, headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    language = await get_request_language(request)
    fields = {}
    for details in error.errors():
        source, *path = details["loc"]
        has_field_path = path and details["type"] != "json_invalid"
        field_name = ".".join(map(str, path)) if has_field_path else source
        fields[field_name] = render_validation_message(details, language)
    field_name, message = next(iter(fields.items()))
    body = {"code": "invalid_input", "message": f"{field_name}: {message}", "fields": fields}
    return JSONResponse(body, 422)


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    error_classes = {404: errors.NotFoundError, 405: errors.MethodNotAllowedError}
    error_class = error_classes.get(error.status_code, errors.InvalidInputError)
    response = await handle_domain_error(request, error_class())
    response.headers.update(error.headers or {})
    return response


async def handle_body_too_large(request: Request, error: BodyTooLargeError) -> JSONResponse:
    too_large_error = errors.TooLargeError(limit_megabytes=error.limit_megabytes)
    return await handle_domain_error(request, too_large_error)


async def handle_connection_error(request: Request, error: Exception) -> JSONResponse:
    logger.warning("database_unavailable", error_type=type(error).__name__)
    return await handle_domain_error(request, errors.UnavailableError())


async def handle_statement_error(request: Request, error: exc.DBAPIError) -> JSONResponse:
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    if error.connection_invalidated or sqlstate.startswith(UNAVAILABLE_SQLSTATE_CLASSES):
        return await handle_connection_error(request, error)
    if isinstance(error, exc.IntegrityError):
        logger.warning("constraint_violation", sqlstate=sqlstate)
        return await handle_domain_error(request, errors.ConflictError())
    raise error


async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
    response = await handle_domain_error(request, errors.InternalError())
    response.headers[REQUEST_ID_HEADER] = structlog.contextvars.get_contextvars()["request_id"]
    return response


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(errors.DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(BodyTooLargeError)(handle_body_too_large)
    app.exception_handler(exc.DBAPIError)(handle_statement_error)
    for error_class in (OSError, exc.TimeoutError, asyncpg.PostgresError):
        app.exception_handler(error_class)(handle_connection_error)
    app.exception_handler(Exception)(handle_unexpected_error)
