"""A `pageTexts` value stands for an uploaded PDF with those pages."""

from base64 import b64encode
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.testing.commands import CommandValues
from dev.testing.pdfs import build_pdf
from tilia.documents.pdf import process_pdf
from tilia.documents.service import store_document
from tilia.magazine import service as magazine_service
from tilia.magazine.schemas import MagazineIssueRead, MagazineIssueWrite
from tilia.notices import service as notice_service
from tilia.notices.schemas import NoticeRead, NoticeWrite


async def encode_pdf(_session: AsyncSession, values: CommandValues) -> str:
    """Return the PDF in Base64, for a test that uploads it."""
    return b64encode(build_pdf(values["pageTexts"])).decode()


async def create_document(session: AsyncSession, values: CommandValues) -> UUID:
    pdf = await process_pdf(build_pdf(values["pageTexts"]))
    return (await store_document(session, pdf)).id


async def create_notice(session: AsyncSession, values: CommandValues) -> NoticeRead:
    for attachment in values.get("attachments", []):
        if "pageTexts" in attachment:
            attachment["documentId"] = await create_document(session, attachment)
    notice = await notice_service.create_notice(session, NoticeWrite.model_validate(values))
    return NoticeRead.model_validate(notice)


async def create_magazine_issue(session: AsyncSession, values: CommandValues) -> MagazineIssueRead:
    document_id = await create_document(session, values)
    issue_values = MagazineIssueWrite.model_validate({**values, "documentId": document_id})
    issue = await magazine_service.create_magazine_issue(session, issue_values)
    return MagazineIssueRead.model_validate(issue)
