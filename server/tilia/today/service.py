from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments.models import AppointmentStatus
from tilia.appointments.office import list_day_appointments
from tilia.district.service import get_current_date
from tilia.imports.feeds.service import list_failing_feeds
from tilia.mail.service import count_undelivered_mail
from tilia.reports.statistics import count_open_reports, get_report_trend
from tilia.shared_places.moderation import count_pending_shared_places
from tilia.today.schemas import TodayRead
from tilia.weather.admin_service import get_forecast


async def count_todays_appointments(session: AsyncSession) -> int:
    appointments = await list_day_appointments(session, await get_current_date(session))
    return sum(entry.status is not AppointmentStatus.CANCELLED for entry in appointments)


async def build_today(session: AsyncSession) -> TodayRead:
    return TodayRead(
        report_counts=await count_open_reports(session),
        report_trend=await get_report_trend(session),
        appointment_count=await count_todays_appointments(session),
        pending_place_count=await count_pending_shared_places(session),
        undelivered_mail_count=await count_undelivered_mail(session),
        failing_feed_count=len(await list_failing_feeds(session)),
        is_forecast_stale=(await get_forecast(session)).is_stale,
    )
