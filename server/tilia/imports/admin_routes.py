from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from tilia.core.database import DatabaseSession
from tilia.core.language import Language, RequestLanguage
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import Title
from tilia.imports import admin_service
from tilia.imports.feeds.admin_routes import router as feeds_router
from tilia.imports.kinds.registry import KINDS_BY_NAME
from tilia.imports.models import KindName
from tilia.imports.schemas import (
    ImportConfirmation,
    ImportOptions,
    ImportPreview,
    ImportRunRead,
    ImportUploadRead,
)
from tilia.imports.templates import XLSX_MEDIA_TYPE, build_template
from tilia.staff.dependencies import REQUIRE_EDITOR, CurrentStaff

BINARY_SCHEMA = {"schema": {"type": "string", "format": "binary"}}

imports_router = APIRouter(prefix="/imports", dependencies=[REQUIRE_EDITOR])


# FastAPI parses a declared body before it runs dependencies. This one is read after them, so
# that nobody can send 50 MB without a session.
@imports_router.post(
    "",
    status_code=201,
    openapi_extra={
        "requestBody": {"required": True, "content": {"application/octet-stream": BINARY_SCHEMA}}
    },
)
async def upload_import_file(
    request: Request,
    kind: KindName,
    file_name: Annotated[Title, Query(alias="fileName")],
    session: DatabaseSession,
    language: RequestLanguage,
) -> ImportUploadRead:
    content = await request.body()
    return await admin_service.create_upload(session, kind, file_name, content, language)


@imports_router.get("")
async def list_import_runs(session: DatabaseSession, page: RequestedPage) -> Page[ImportRunRead]:
    runs, next_cursor = await admin_service.list_runs(session, page)
    return Page[ImportRunRead].from_rows(runs, next_cursor)


@imports_router.get(
    "/templates/{kind}",
    response_class=Response,
    responses={200: {"content": {XLSX_MEDIA_TYPE: BINARY_SCHEMA}}},
)
async def download_import_template(kind: KindName, language: Language = Language.EN) -> Response:
    return Response(
        build_template(KINDS_BY_NAME[kind], language),
        media_type=XLSX_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{kind}.xlsx"'},
    )


@imports_router.post("/{id}/preview")
async def preview_import(
    id: UUID, options: ImportOptions, session: DatabaseSession, language: RequestLanguage
) -> ImportPreview:
    return await admin_service.preview_upload(session, id, options, language)


@imports_router.post("/{id}/confirmation", status_code=201)
async def confirm_import(
    id: UUID,
    confirmation: ImportConfirmation,
    session: DatabaseSession,
    staff_member: CurrentStaff,
    language: RequestLanguage,
) -> ImportRunRead:
    run = await admin_service.confirm_upload(session, id, confirmation, staff_member.name, language)
    return ImportRunRead.model_validate(run)


router = APIRouter()
router.include_router(imports_router)
router.include_router(feeds_router)
