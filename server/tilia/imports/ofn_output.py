"""The notice board in the Czech open formal norm."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.settings import get_settings
from tilia.departments.service import list_departments
from tilia.district.service import get_district
from tilia.imports.readers.json_records import JsonObject
from tilia.media.schemas import build_media_url
from tilia.notices.models import Notice
from tilia.notices.service import list_visible_notices

OFN_CONTEXT = "https://ofn.gov.cz/úřední-desky/2021-07-20/kontexty/úřední-deska.jsonld"


def build_point_in_time(day: date | None) -> JsonObject:
    value = {"datum": day.isoformat()} if day else {"nespecifikovaný": True}
    return {"typ": "Časový okamžik", **value}


def build_information(
    notice: Notice, notices_url: str, department_names: Mapping[UUID | None, str]
) -> JsonObject:
    iri = f"{notices_url}/{notice.id}"
    documents = [
        {"typ": "Digitální objekt", "název": {"cs": item.name}, "url": build_media_url(item.url)}
        for item in notice.attachments
        if item.url
    ]
    information = {
        "typ": ["Digitální objekt", "Informace na úřední desce"],
        "iri": iri,
        "url": notice.source_url or iri,
        "název": {"cs": notice.title},
        "vyvěšení": build_point_in_time(notice.posted_at),
        "relevantní_do": build_point_in_time(notice.remove_at),
        "číslo_jednací": notice.reference_number,
        "odbor": department_names.get(notice.department_id),
        "dokument": documents,
    }
    return {name: value for name, value in information.items() if value}


async def build_notice_board(session: AsyncSession) -> JsonObject:
    notices = await list_visible_notices(session)
    district_name = (await get_district(session)).name
    department_names: dict[UUID | None, str] = {
        department.id: department.name for department in await list_departments(session)
    }
    api_url = f"{get_settings().public_base_url}/api/v1"
    notices_url = f"{api_url}/notices"
    operator_name = {"název": {"cs": district_name}} if district_name else {}
    return {
        "@context": OFN_CONTEXT,
        "typ": "Úřední deska",
        "iri": f"{api_url}/notice-board.jsonld",
        "stránka": notices_url,
        "provozovatel": {"typ": "Osoba", **operator_name},
        "informace": [build_information(item, notices_url, department_names) for item in notices],
    }
