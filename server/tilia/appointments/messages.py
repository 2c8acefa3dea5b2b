"""Mail and notifications about an appointment, in the resident's language."""

from datetime import datetime
from enum import Enum
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.appointments.icalendar import build_calendar_file
from tilia.appointments.models import Appointment
from tilia.core.contact import is_email_address
from tilia.core.language import Language, LocalizedText
from tilia.core.settings import get_settings
from tilia.district.service import get_time_zone
from tilia.mail.service import MailAttachment, enqueue_mail
from tilia.notifications.service import notify_devices

CANCELLATION_PATH = "/appointments/cancel"

WEEKDAY_NAMES = LocalizedText(
    en="Monday Tuesday Wednesday Thursday Friday Saturday Sunday",
    cs="pondělí úterý středa čtvrtek pátek sobota neděle",
)
DATE_TIME = LocalizedText(
    en="{weekday} {at.day} {at:%B %Y}, {at.hour}:{at:%M}",
    cs="{weekday} {at.day}. {at.month}. {at.year}, {at.hour}:{at:%M}",
)
ROOM = LocalizedText(en="Room {room}", cs="Místnost {room}")
CODE = LocalizedText(en="Booking code: {code}", cs="Kód rezervace: {code}")
BRING = LocalizedText(en="Bring with you: {text}", cs="Vezměte s sebou: {text}")
CANCELLATION_LINK = LocalizedText(
    en="You can cancel or move it in the app until {deadline}. You can also cancel here:\n{url}",
    cs="Zrušit nebo přesunout ji můžete v aplikaci (nejpozději {deadline}). Zrušit ji lze i zde:\n"
    "{url}",
)
OFFICE_CANCELLATION = LocalizedText(
    en="The office cancelled your appointment", cs="Úřad zrušil vaši rezervaci"
)
OFFICE_APOLOGY = LocalizedText(
    en="We are sorry, the office had to cancel it. Please book a new time.\nReason: {reason}",
    cs="Omlouváme se, úřad ji musel zrušit. Objednejte se prosím na jiný termín.\nDůvod: {reason}",
)


class MailKind(Enum):
    """Each value is the mail's heading."""

    BOOKED = LocalizedText(en="Your appointment is booked", cs="Vaše rezervace je potvrzena")
    MOVED = LocalizedText(en="Your appointment was moved", cs="Vaše rezervace byla přesunuta")
    CANCELLED = LocalizedText(en="Your appointment is cancelled", cs="Vaše rezervace je zrušena")


def format_date_time(instant: datetime, time_zone: ZoneInfo, language: Language) -> str:
    local_time = instant.astimezone(time_zone)
    weekday = WEEKDAY_NAMES.render_text(language).split()[local_time.weekday()]
    return DATE_TIME.render_text(language, weekday=weekday, at=local_time)


def format_room(appointment: Appointment) -> str:
    room = appointment.counter.room
    return ROOM.render_text(appointment.language, room=room) if room else ""


def format_code(appointment: Appointment) -> str:
    code = f"{appointment.code[:3]} {appointment.code[3:]}"
    return CODE.render_text(appointment.language, code=code)


def list_instructions(appointment: Appointment, time_zone: ZoneInfo) -> list[str]:
    language, bring_text = appointment.language, appointment.counter.bring_text
    page_url = get_settings().public_base_url + CANCELLATION_PATH
    link = CANCELLATION_LINK.render_text(
        language,
        deadline=format_date_time(appointment.change_deadline, time_zone, language),
        url=f"{page_url}?token={appointment.cancellation_token}",
    )
    return [BRING.render_text(language, text=bring_text), link] if bring_text else [link]


async def enqueue_appointment_mail(
    session: AsyncSession, appointment: Appointment, kind: MailKind
) -> None:
    """The mail omits the name and the matter: anyone can enter another person's address."""
    if not is_email_address(appointment.contact):
        return
    language, time_zone = appointment.language, await get_time_zone(session)
    heading = kind.value.render_text(language)
    start = format_date_time(appointment.starts_at, time_zone, language)
    room, code = format_room(appointment), format_code(appointment)
    paragraphs = [
        f"{heading}.",
        "\n".join(filter(None, [appointment.counter.name, start, room, code])),
    ]
    if kind is not MailKind.CANCELLED:
        paragraphs += list_instructions(appointment, time_zone)
    elif appointment.cancellation_reason:
        paragraphs.append(
            OFFICE_APOLOGY.render_text(language, reason=appointment.cancellation_reason)
        )
    calendar_file = build_calendar_file(appointment, location=room, description=code)
    await enqueue_mail(
        session,
        recipient=appointment.contact,
        record_id=appointment.id,
        subject=f"{heading}: {start}",
        text="\n\n".join(paragraphs),
        attachments=[
            MailAttachment("appointment.ics", "text/calendar; charset=utf-8", calendar_file)
        ],
    )


async def notify_office_cancellation(session: AsyncSession, appointment: Appointment) -> None:
    time_zone = await get_time_zone(session)

    def format_body(language: Language) -> str:
        start = format_date_time(appointment.starts_at, time_zone, language)
        return f"{appointment.counter.name}, {start}. {appointment.cancellation_reason}"

    await notify_devices(
        session,
        [appointment.install_hash],
        path="appointments",
        title=OFFICE_CANCELLATION,
        body=LocalizedText(en=format_body(Language.EN), cs=format_body(Language.CS)),
    )
