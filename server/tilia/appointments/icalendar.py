"""An appointment as an RFC 5545 calendar file."""

import re
from datetime import UTC, datetime

from tilia.appointments.models import Appointment, AppointmentStatus
from tilia.core.clock import get_current_time

MAX_LINE_BYTES = 75


def escape_text(text: str) -> str:
    escaped_lines = [re.sub(r"([\\;,])", r"\\\1", line) for line in text.splitlines()]
    return re.sub(r"[\x00-\x1f\x7f]", " ", "\\n".join(escaped_lines))


def fold_line(line: str) -> str:
    """Split `line` into continuation lines, never inside a UTF-8 sequence."""
    parts = [""]
    for character in line:
        if len((parts[-1] + character).encode()) > MAX_LINE_BYTES:
            parts.append(" ")
        parts[-1] += character
    return "\r\n".join(parts)


def format_instant(instant: datetime) -> str:
    return f"{instant.astimezone(UTC):%Y%m%dT%H%M%SZ}"


def build_calendar_file(appointment: Appointment, *, location: str, description: str) -> bytes:
    is_cancelled = appointment.status is AppointmentStatus.CANCELLED
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Tilia//Appointments//EN",
        "BEGIN:VEVENT",
        f"UID:{appointment.id}",
        f"SEQUENCE:{appointment.calendar_sequence}",
        f"DTSTAMP:{format_instant(get_current_time())}",
        f"DTSTART:{format_instant(appointment.starts_at)}",
        f"DTEND:{format_instant(appointment.ends_at)}",
        f"SUMMARY:{escape_text(appointment.counter.name)}",
        f"LOCATION:{escape_text(location)}",
        f"DESCRIPTION:{escape_text(description)}",
        f"STATUS:{'CANCELLED' if is_cancelled else 'CONFIRMED'}",
        "END:VEVENT",
        "END:VCALENDAR",
    ]
    return "".join(f"{fold_line(line)}\r\n" for line in lines).encode()
