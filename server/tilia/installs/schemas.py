from tilia.appointments.schemas import AppointmentRead
from tilia.core.contact import Contact
from tilia.core.schemas import ApiModel
from tilia.notifications.schemas import NotificationRead, SubscriptionRead
from tilia.reports.schemas import ReportRead
from tilia.shared_places.schemas import SharedPlaceRead
from tilia.suggestions.schemas import SuggestionRead


class ResidentLookup(ApiModel):
    contact: Contact


class ResidentRecords(ApiModel):
    """The kinds of record that can hold a contact."""

    appointments: list[AppointmentRead]
    reports: list[ReportRead]
    suggestions: list[SuggestionRead]


class InstallRecords(ResidentRecords):
    """Everything that the server links to one device."""

    followed_report_ids: list[str]
    shared_places: list[SharedPlaceRead]
    messages: list[NotificationRead]
    subscription: SubscriptionRead | None
    retention_days: int
