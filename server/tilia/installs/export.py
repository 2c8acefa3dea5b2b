from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments.models import Appointment
from tilia.core.language import Language
from tilia.core.settings import get_settings
from tilia.installs.schemas import InstallRecords, ResidentRecords
from tilia.installs.scope import RecordScope
from tilia.notifications.feed import find_subscription
from tilia.notifications.models import Notification
from tilia.notifications.schemas import NotificationRead
from tilia.reports.models import Report, ReportFollower
from tilia.reports.service import select_reports
from tilia.reports.views import build_reporter_views
from tilia.shared_places.service import list_own_shared_places
from tilia.suggestions.models import Suggestion


async def export_records(session: AsyncSession, scope: RecordScope) -> ResidentRecords:
    appointments = await session.scalars(
        select(Appointment).where(scope.appointment_filter).order_by(Appointment.starts_at.desc())
    )
    reports = await session.scalars(
        select_reports(scope.report_filter).order_by(Report.created_at.desc())
    )
    suggestions = await session.scalars(
        select(Suggestion).where(scope.suggestion_filter).order_by(Suggestion.created_at.desc())
    )
    return ResidentRecords.model_validate(
        {
            "appointments": appointments.all(),
            "reports": await build_reporter_views(session, reports.all()),
            "suggestions": suggestions.all(),
        }
    )


async def export_install(
    session: AsyncSession, install_hash: str, language: Language
) -> InstallRecords:
    records = await export_records(session, RecordScope.from_install_hash(install_hash))
    followed_numbers = await session.scalars(
        select(Report.number)
        .join(ReportFollower, ReportFollower.report_id == Report.id)
        .where(ReportFollower.install_hash == install_hash)
        .order_by(Report.created_at.desc())
    )
    messages = await session.scalars(
        select(Notification)
        .where(Notification.install_hash == install_hash)
        .order_by(Notification.sequence_number.desc())
    )
    return InstallRecords.model_validate(
        {
            **dict(records),
            "followed_report_ids": followed_numbers.all(),
            "shared_places": await list_own_shared_places(session, install_hash),
            "messages": [NotificationRead.from_row(message, language) for message in messages],
            "subscription": await find_subscription(session, install_hash),
            "retention_days": get_settings().retention_days,
        }
    )
