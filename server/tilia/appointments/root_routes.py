"""The cancellation page that a mail links to. A GET changes nothing: mail scanners open links."""

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments import messages, service
from tilia.appointments.errors import ConflictError
from tilia.appointments.models import Appointment, AppointmentStatus
from tilia.core.database import DatabaseSession
from tilia.core.errors import NotFoundError
from tilia.core.language import Language, LocalizedText, RequestLanguage
from tilia.core.rate_limit import limit_address_writes
from tilia.core.schemas import ShortText
from tilia.district.service import get_time_zone
from tilia.mail.dependencies import SEND_MAIL

QUESTION = LocalizedText(en="Cancel this appointment?", cs="Zrušit tuto rezervaci?")
BUTTON_LABEL = LocalizedText(en="Cancel appointment", cs="Zrušit rezervaci")
INVALID_LINK = LocalizedText(en="This link is no longer valid", cs="Tento odkaz už neplatí")
NOT_CANCELLABLE = LocalizedText(
    en="This appointment cannot be cancelled", cs="Tuto rezervaci nelze zrušit"
)
# The URL holds the token, so it must reach neither a cache nor another site.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline';"
    " form-action 'self'; frame-ancestors 'none'",
}

templates = Environment(loader=PackageLoader("tilia.appointments"), autoescape=True)
router = APIRouter(prefix=messages.CANCELLATION_PATH, dependencies=[Depends(limit_address_writes)])


def render_page(
    language: Language, heading: LocalizedText, status_code: int = 200, **context: object
) -> HTMLResponse:
    html = templates.get_template("cancellation.html").render(
        language=language, heading=heading.render_text(language), **context
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


async def describe_appointment(session: AsyncSession, appointment: Appointment) -> list[str]:
    time_zone = await get_time_zone(session)
    start = messages.format_date_time(appointment.starts_at, time_zone, appointment.language)
    return [appointment.counter.name, start, messages.format_code(appointment)]


async def build_cancellation_page(
    session: AsyncSession, token: str, browser_language: Language, *, is_confirmed: bool
) -> HTMLResponse:
    try:
        appointment = await service.lock_token_appointment(session, token)
    except NotFoundError:
        return render_page(browser_language, INVALID_LINK, 404)
    language, details = appointment.language, await describe_appointment(session, appointment)
    try:
        if is_confirmed:
            await service.cancel_as_resident(session, appointment)
        if appointment.status is AppointmentStatus.CANCELLED:
            return render_page(language, messages.MailKind.CANCELLED.value, details=details)
        service.check_resident_can_change(appointment)
    except ConflictError as error:
        message = error.render_message(language)
        return render_page(language, NOT_CANCELLABLE, 409, details=details, message=message)
    button_label = BUTTON_LABEL.render_text(language)
    return render_page(language, QUESTION, details=details, button_label=button_label)


@router.get("")
async def show_cancellation_page(
    session: DatabaseSession, language: RequestLanguage, token: ShortText = ""
) -> HTMLResponse:
    return await build_cancellation_page(session, token, language, is_confirmed=False)


@router.post("", dependencies=[SEND_MAIL])
async def confirm_cancellation(
    session: DatabaseSession, language: RequestLanguage, token: ShortText = ""
) -> HTMLResponse:
    return await build_cancellation_page(session, token, language, is_confirmed=True)
