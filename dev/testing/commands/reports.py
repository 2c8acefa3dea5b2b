from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from tilia.core.install_id import hash_install_id
from tilia.reports import reply_templates, service, views, workflow
from tilia.reports.admin_schemas import ReplyTemplateWrite, StatusChangeWrite
from tilia.reports.schemas import ReportRead, ReportWrite


async def create_report(session: AsyncSession, values: CommandValues) -> ReportRead:
    """Create a report of the device `installId`, or of a new device."""
    install_hash = hash_install_id(UUID(values["installId"]) if "installId" in values else uuid4())
    report = await service.create_report(session, ReportWrite.model_validate(values), install_hash)
    return await views.build_reporter_view(session, report)


async def change_report_status(session: AsyncSession, values: CommandValues) -> None:
    status_change = StatusChangeWrite.model_validate(values)
    await workflow.change_report_status(session, values["id"], status_change)


async def list_device_reports(session: AsyncSession, values: CommandValues) -> list[ReportRead]:
    reports = await service.list_own_reports(session, hash_install_id(UUID(values["installId"])))
    return await views.build_reporter_views(session, reports)


async def create_reply_template(session: AsyncSession, values: CommandValues) -> None:
    await reply_templates.create_reply_template(session, ReplyTemplateWrite.model_validate(values))
