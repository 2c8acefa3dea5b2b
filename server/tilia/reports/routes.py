from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query

from tilia.core.database import DatabaseSession
from tilia.core.errors import ForbiddenError
from tilia.core.install_id import IdempotencyKey, InstallHash, hash_install_id
from tilia.core.pagination import Page
from tilia.core.schemas import Latitude, Longitude
from tilia.reports import duplicates, service, views
from tilia.reports.models import ReportCategory
from tilia.reports.schemas import (
    NearbyReport,
    PublicReport,
    ReportNumber,
    ReportRead,
    ReportUpload,
)

router = APIRouter()


@router.post("/reports", status_code=201)
async def create_report(
    values: Annotated[ReportUpload, Form(media_type="multipart/form-data")],
    install_hash: InstallHash,
    session: DatabaseSession,
    idempotency_key: IdempotencyKey = None,
) -> ReportRead:
    photo_contents = [await photo.read() for photo in values.photos]
    report = await service.create_report(
        session, values, install_hash, photo_contents, idempotency_key
    )
    return await views.build_reporter_view(session, report)


@router.get("/reports")
async def list_own_reports(
    install_hash: InstallHash,
    session: DatabaseSession,
    install_id: Annotated[UUID | None, Query(alias="installId")] = None,
) -> Page[ReportRead]:
    if install_id and hash_install_id(install_id) != install_hash:
        raise ForbiddenError("installId differs from the X-Install-Id header")
    reports = await service.list_own_reports(session, install_hash)
    return Page[ReportRead].from_rows(await views.build_reporter_views(session, reports))


@router.get("/reports/nearby")
async def list_nearby_reports(
    category: ReportCategory,
    lat: Latitude,
    lng: Longitude,
    install_hash: InstallHash,
    session: DatabaseSession,
) -> Page[NearbyReport]:
    matches = await duplicates.list_nearby_reports(session, category, lat, lng)
    followed_numbers = await duplicates.get_followed_numbers(session, install_hash)
    return Page[NearbyReport].from_rows(
        await views.build_nearby_views(session, matches, install_hash, followed_numbers)
    )


@router.get("/reports/followed")
async def list_followed_reports(
    install_hash: InstallHash, session: DatabaseSession
) -> Page[PublicReport]:
    reports = await duplicates.list_followed_reports(session, install_hash)
    return Page[PublicReport].from_rows(await views.build_public_views(session, reports))


@router.get("/reports/{report_id}")
async def get_own_report(
    report_id: ReportNumber, install_hash: InstallHash, session: DatabaseSession
) -> ReportRead:
    report = await service.get_own_report(session, report_id, install_hash)
    return await views.build_reporter_view(session, report)


@router.put("/reports/{report_id}/follow")
async def follow_report(
    report_id: ReportNumber, install_hash: InstallHash, session: DatabaseSession
) -> PublicReport:
    report = await duplicates.follow_report(session, report_id, install_hash)
    return (await views.build_public_views(session, [report]))[0]


@router.delete("/reports/{report_id}/follow", status_code=204)
async def unfollow_report(
    report_id: ReportNumber, install_hash: InstallHash, session: DatabaseSession
) -> None:
    await duplicates.unfollow_report(session, report_id, install_hash)
