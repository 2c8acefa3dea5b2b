"""What the back office sends and receives."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tilia.core.schemas import ApiModel, ShortText, Text, Title, VersionedRead, VersionedWrite
from tilia.reports.models import ReportCategory, ReportStatus
from tilia.reports.schemas import ReportNumber, ReportRead

Note = Annotated[Text, Field(max_length=2000)]


class ReportQueue(StrEnum):
    NEW = "new"
    ACCEPTED = "accepted"
    IN_PROGRESS = "in_progress"
    OVERDUE = "overdue"
    CLOSED = "closed"


class ReportFilter(ApiModel):
    queue: ReportQueue | None = None
    category: ReportCategory | None = None
    department_id: UUID | None = None
    query: ShortText | None = None


class QueuedReport(ApiModel):
    id: str
    category: ReportCategory
    description: str
    lat: float | None
    lng: float | None
    address: str | None
    street: str | None
    status: ReportStatus
    is_overdue: bool
    merged_into_id: str | None
    created_at: datetime


class PossibleDuplicate(QueuedReport):
    distance_meters: int


class AdminReport(ReportRead):
    department_id: UUID | None
    is_overdue: bool
    next_statuses: list[ReportStatus]
    possible_duplicates: list[PossibleDuplicate]
    merged_reports: list[QueuedReport]


class ReportPin(ApiModel):
    id: str = Field(validation_alias="number")
    category: ReportCategory
    lat: float
    lng: float


class StatusChangeWrite(ApiModel):
    status: ReportStatus
    note: Note | None = None


class DepartmentAssignment(ApiModel):
    department_id: UUID | None


class ReportMerge(ApiModel):
    original_id: ReportNumber


class SpamRejection(ApiModel):
    report_ids: Annotated[list[ReportNumber], Field(min_length=1, max_length=500)]


class ReplyTemplateWrite(ApiModel):
    title: Title
    text: Annotated[Note, Field(min_length=1)]


class ReplyTemplateUpdate(ReplyTemplateWrite, VersionedWrite):
    pass


class ReplyTemplateRead(VersionedRead):
    id: UUID
    title: str
    text: str
