from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from tilia.audit.exports import record_export
from tilia.core.database import DatabaseSession
from tilia.core.entities import check_version, get_entity, update_entity
from tilia.core.language import Language
from tilia.core.pagination import Page, RequestedPage
from tilia.core.schemas import ShortText
from tilia.reports import admin_schemas as schemas
from tilia.reports import export, queue, reply_templates, service, statistics, workflow
from tilia.reports.admin_schemas import AdminReport, ReplyTemplateRead
from tilia.reports.models import ReplyTemplate, ReportCategory
from tilia.reports.schemas import ReportNumber
from tilia.staff.dependencies import REQUIRE_STAFF

router = APIRouter(dependencies=[REQUIRE_STAFF])


async def get_report_filter(
    queue: schemas.ReportQueue | None = None,
    category: ReportCategory | None = None,
    department_id: Annotated[UUID | None, Query(alias="departmentId")] = None,
    query: ShortText | None = None,
) -> schemas.ReportFilter:
    return schemas.ReportFilter(
        queue=queue, category=category, department_id=department_id, query=query
    )


RequestedFilter = Annotated[schemas.ReportFilter, Depends(get_report_filter)]


@router.get("/reports")
async def list_admin_reports(
    session: DatabaseSession, report_filter: RequestedFilter, page: RequestedPage
) -> Page[schemas.QueuedReport]:
    reports, next_cursor = await queue.list_queued_reports(session, report_filter, page)
    return Page[schemas.QueuedReport].from_rows(reports, next_cursor)


@router.get("/reports/counts")
async def get_report_counts(session: DatabaseSession) -> statistics.ReportCounts:
    return await statistics.count_open_reports(session)


@router.get("/reports/pins")
async def list_report_pins(
    session: DatabaseSession, report_filter: RequestedFilter
) -> Page[schemas.ReportPin]:
    return Page[schemas.ReportPin].from_rows(await queue.list_report_pins(session, report_filter))


@router.get("/reports/export", response_class=StreamingResponse)
async def export_reports(
    session: DatabaseSession, report_filter: RequestedFilter, language: Language = Language.EN
) -> StreamingResponse:
    await record_export(session, "reports")
    return StreamingResponse(
        export.stream_reports_csv(report_filter, language),
        media_type="text/csv",
        headers={
            "Content-Disposition": 'attachment; filename="reports.csv"',
            "Cache-Control": "no-store",
        },
    )


@router.post("/reports/spam", status_code=204)
async def reject_spam_reports(values: schemas.SpamRejection, session: DatabaseSession) -> None:
    await workflow.reject_spam_reports(session, values.report_ids)


@router.get("/reports/{id}")
async def get_admin_report(id: ReportNumber, session: DatabaseSession) -> AdminReport:
    return await queue.build_admin_view(session, await service.get_report(session, id))


@router.post("/reports/{id}/status")
async def change_report_status(
    id: ReportNumber, values: schemas.StatusChangeWrite, session: DatabaseSession
) -> AdminReport:
    report = await workflow.change_report_status(session, id, values)
    return await queue.build_admin_view(session, report)


@router.put("/reports/{id}/department")
async def assign_report_department(
    id: ReportNumber, values: schemas.DepartmentAssignment, session: DatabaseSession
) -> AdminReport:
    report = await workflow.assign_department(session, id, values.department_id)
    return await queue.build_admin_view(session, report)


@router.put("/reports/{id}/original")
async def merge_report(
    id: ReportNumber, values: schemas.ReportMerge, session: DatabaseSession
) -> AdminReport:
    report = await workflow.merge_report(session, id, values.original_id)
    return await queue.build_admin_view(session, report)


@router.delete("/reports/{id}/original")
async def unmerge_report(id: ReportNumber, session: DatabaseSession) -> AdminReport:
    return await queue.build_admin_view(session, await workflow.unmerge_report(session, id))


@router.get("/reply-templates")
async def list_reply_templates(
    session: DatabaseSession, query: ShortText | None = None
) -> Page[ReplyTemplateRead]:
    templates = await reply_templates.list_reply_templates(session, query)
    return Page[ReplyTemplateRead].from_rows(templates)


@router.post("/reply-templates", status_code=201)
async def create_reply_template(
    values: schemas.ReplyTemplateWrite, session: DatabaseSession
) -> ReplyTemplateRead:
    template = await reply_templates.create_reply_template(session, values)
    return ReplyTemplateRead.model_validate(template)


@router.get("/reply-templates/{id}")
async def get_reply_template(id: UUID, session: DatabaseSession) -> ReplyTemplateRead:
    return ReplyTemplateRead.model_validate(await get_entity(session, ReplyTemplate, id))


@router.put("/reply-templates/{id}")
async def update_reply_template(
    id: UUID, values: schemas.ReplyTemplateUpdate, session: DatabaseSession
) -> ReplyTemplateRead:
    template = await get_entity(session, ReplyTemplate, id)
    check_version(template, values.version)
    return ReplyTemplateRead.model_validate(await update_entity(session, template, values))


@router.delete("/reply-templates/{id}", status_code=204)
async def delete_reply_template(id: UUID, session: DatabaseSession) -> None:
    await session.delete(await get_entity(session, ReplyTemplate, id))
