"""Selects one person's rows, either by device or by contact."""

from dataclasses import dataclass
from typing import Self

from sqlalchemy import ColumnElement

from tilia.appointments.models import Appointment
from tilia.reports.models import Report
from tilia.suggestions.models import Suggestion


@dataclass(frozen=True)
class RecordScope:
    appointment_filter: ColumnElement[bool]
    report_filter: ColumnElement[bool]
    suggestion_filter: ColumnElement[bool]

    @classmethod
    def from_install_hash(cls, install_hash: str) -> Self:
        return cls(
            Appointment.install_hash == install_hash,
            Report.install_hash == install_hash,
            Suggestion.install_hash == install_hash,
        )

    @classmethod
    def from_contact(cls, contact: str) -> Self:
        return cls(
            Appointment.contact == contact, Report.contact == contact, Suggestion.email == contact
        )
