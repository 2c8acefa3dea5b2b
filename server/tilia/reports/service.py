"""Creating and finding reports."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from tilia.core.clock import get_current_time
from tilia.core.entities import add_entity
from tilia.core.errors import NotFoundError
from tilia.core.install_id import find_repeated_request
from tilia.core.rate_limit import RateLimit, consume_rate_limit
from tilia.district.service import get_current_date
from tilia.media.images import process_image, store_image
from tilia.reports import errors
from tilia.reports.models import (
    Report,
    ReportCounter,
    ReportPhoto,
    ReportStatus,
    ReportStatusChange,
)
from tilia.reports.schemas import ReportWrite
from tilia.streets.service import find_nearest_street

MAX_PHOTO_COUNT = 3
DEVICE_LIMIT = RateLimit("reports", 30, timedelta(days=1), errors.ReportLimitError)


def select_reports(*filters: ColumnElement[bool]) -> Select[Report]:
    """Select reports with every relationship that a response needs."""
    details = (selectinload(Report.status_changes), selectinload(Report.department))
    return (
        select(Report)
        .where(*filters)
        .options(
            *details, selectinload(Report.photos), selectinload(Report.original).options(*details)
        )
    )


async def get_report(session: AsyncSession, number: str, *filters: ColumnElement[bool]) -> Report:
    report = await session.scalar(select_reports(Report.number == number, *filters))
    if report is None:
        raise NotFoundError(f"report {number} does not exist")
    return report


async def get_own_report(session: AsyncSession, number: str, install_hash: str) -> Report:
    return await get_report(session, number, Report.install_hash == install_hash)


async def list_own_reports(session: AsyncSession, install_hash: str) -> Sequence[Report]:
    statement = select_reports(Report.install_hash == install_hash)
    return (await session.scalars(statement.order_by(Report.created_at.desc()))).all()


async def allocate_report_number(session: AsyncSession) -> str:
    """Return the year's next number. The counter row stays locked until the transaction ends."""
    year = (await get_current_date(session)).year
    report_count = await session.scalar(
        insert(ReportCounter)
        .values(year=year, report_count=1)
        .on_conflict_do_update(
            index_elements=[ReportCounter.year],
            set_={"report_count": ReportCounter.report_count + 1},
        )
        .returning(ReportCounter.report_count)
    )
    return f"{year}-{report_count:04d}"


def check_submission(values: ReportWrite, photo_count: int) -> None:
    if (values.lat is None) != (values.lng is None):
        raise errors.ReportLocationError("lat and lng must be given together")
    if values.lat is None and not values.address:
        raise errors.ReportLocationError("either lat and lng or address is required")
    if photo_count > MAX_PHOTO_COUNT:
        raise errors.TooManyPhotosError(
            f"photos has {photo_count} files, at most {MAX_PHOTO_COUNT} are allowed",
            max_count=MAX_PHOTO_COUNT,
        )


async def find_street_name(session: AsyncSession, values: ReportWrite) -> str | None:
    if values.lat is None or values.lng is None:
        return None
    street = await find_nearest_street(session, values.lat, values.lng)
    return street.name if street else None


async def create_report(
    session: AsyncSession,
    values: ReportWrite,
    install_hash: str,
    photo_contents: Sequence[bytes] = (),
    idempotency_key: str | None = None,
) -> Report:
    """Store a report, or return the one that an earlier request with `idempotency_key` stored."""
    check_submission(values, len(photo_contents))
    images = [await process_image(content) for content in photo_contents]
    if report := await find_repeated_request(session, Report, install_hash, idempotency_key):
        return await get_report(session, report.number)
    await consume_rate_limit(session, DEVICE_LIMIT, install_hash)
    street = await find_street_name(session, values)
    photo_paths = [await store_image(session, image) for image in images]

    # Allocated after the slow steps, because it serializes the creation of all reports.
    number = await allocate_report_number(session)
    now = get_current_time()
    report = Report(
        **values.model_dump(include=set(ReportWrite.model_fields)),
        number=number,
        street=street,
        status=ReportStatus.SENT,
        install_hash=install_hash,
        idempotency_key=idempotency_key,
        created_at=now,
        photos=[ReportPhoto(index=index, path=path) for index, path in enumerate(photo_paths)],
        status_changes=[ReportStatusChange(index=0, status=ReportStatus.SENT, changed_at=now)],
        department=None,
        original=None,
    )
    return await add_entity(session, report)
