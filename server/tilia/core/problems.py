"""Exception handlers that answer with RFC 9457 problem documents."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as database_errors
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY

from tilia.core import errors
from tilia.core.language import parse_accept_language
from tilia.core.schemas import ApiModel
from tilia.core.validation import InvalidRequestError

PROBLEM_MEDIA_TYPE = "application/problem+json"
UNAVAILABLE_ERROR_TYPES = (
    database_errors.OperationalError,
    database_errors.InterfaceError,
    database_errors.TimeoutError,
    OSError,
)

logger = structlog.get_logger()


class Problem(ApiModel):
    title: str
    status: int
    code: str
    detail: str
    message: str
    errors: dict[str, str]


PROBLEM_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": Problem, "description": "The request was refused"},
    "5XX": {"model": Problem, "description": "The server failed"},
}


def build_problem_response(request: Request, error: errors.ProblemError) -> Response:
    language = parse_accept_language(request.headers.get("accept-language", ""))
    problem = Problem(
        title=HTTPStatus(error.status).phrase,
        status=error.status,
        code=error.code,
        detail=error.detail,
        message=error.render_message(language),
        errors=error.render_field_errors(language),
    )
    return Response(problem.model_dump_json(), error.status, error.headers, PROBLEM_MEDIA_TYPE)


def create_body_too_large_error(max_body_size: int) -> errors.ProblemError:
    return errors.BodyTooLargeError(
        f"request body exceeds {max_body_size} bytes", megabytes=max_body_size // 2**20
    )


def convert_http_exception(request: Request, error: HTTPException) -> errors.ProblemError:
    match error.status_code:
        case 404:
            return errors.NotFoundError("no resource at this path")
        case 405:
            return errors.MethodNotAllowedError(f"method {request.method} is not allowed")
        case 413:
            return create_body_too_large_error(request.scope[MAX_BODY_SIZE_SCOPE_KEY])
        case _:
            return errors.BadRequestError(error.detail)


def convert_exception(request: Request, error: Exception) -> errors.ProblemError:
    match error:
        case errors.ProblemError():
            return error
        case RequestValidationError():
            return InvalidRequestError(error.errors())
        case HTTPException():
            return convert_http_exception(request, error)
        case StaleDataError():
            return errors.EditConflictError("the row changed in a concurrent transaction")
        case _:
            logger.error("dependency_unavailable", exc_info=error)
            return errors.ServiceUnavailableError("the database or media storage is unavailable")


async def handle_exception(request: Request, error: Exception) -> Response:
    return build_problem_response(request, convert_exception(request, error))


def add_exception_handlers(app: FastAPI) -> None:
    request_error_types = (errors.ProblemError, RequestValidationError, HTTPException)
    for error_type in (*request_error_types, StaleDataError, *UNAVAILABLE_ERROR_TYPES):
        app.add_exception_handler(error_type, handle_exception)
