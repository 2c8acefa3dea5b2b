from datetime import date, timedelta
from io import BytesIO

from fpdf import FPDF
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.artwork import draw_artwork
from dev.demo.content import ContentItem, load_items
from dev.demo.departments import get_department_id
from dev.demo.pdfs import add_heading, add_paragraph, create_pdf, store_pdf
from tilia.district.service import get_current_date
from tilia.notices.schemas import NoticeAttachmentWrite, NoticeWrite
from tilia.notices.service import create_notice

CLOSING_SECTIONS = {
    "Inspecting the file": (
        "The complete file can be inspected at the Town Hall, náměstí Míru 1, on Mondays and"
        " Wednesdays from 8:00 to 12:00 and from 13:00 to 18:00. Please bring an identity card."
    ),
    "Comments and objections": (
        "Anyone affected may write to the department named on the first page while this notice is"
        " posted. State the reference number, your name and your address."
    ),
}


def build_notice_pdf(item: ContentItem, reference_number: str, posted_at: date) -> FPDF:
    pdf = create_pdf()
    pdf.add_page()
    add_heading(pdf, "Linden Hill District Office", 13)
    add_paragraph(pdf, f"{item['department']}\nReference {reference_number}", 9)
    pdf.line(pdf.l_margin, pdf.y, pdf.w - pdf.r_margin, pdf.y)
    pdf.ln(8)
    add_heading(pdf, item["title"])
    for paragraph in item["paragraphs"]:
        add_paragraph(pdf, paragraph)
    pdf.add_page()
    for heading, text in CLOSING_SECTIONS.items():
        add_heading(pdf, heading, 13)
        add_paragraph(pdf, text)
    add_paragraph(pdf, f"Posted on {posted_at.day} {posted_at:%B %Y}.", 9)
    return pdf


def build_scanned_pdf(theme: str) -> FPDF:
    pdf = FPDF(orientation="landscape", format="A5")
    pdf.add_page()
    pdf.image(BytesIO(draw_artwork(theme).content), x=10, y=14, w=pdf.epw)
    return pdf


async def seed_notices(session: AsyncSession) -> None:
    today = await get_current_date(session)
    for index, item in enumerate(load_items("notices")):
        posted_at = today - timedelta(days=index)
        reference_number = f"LH/{1480 - index * 17}/{posted_at.year}"
        pdfs_by_name = {item["file_name"]: build_notice_pdf(item, reference_number, posted_at)}
        if "drawing_theme" in item:
            pdfs_by_name["Drawing (scan)"] = build_scanned_pdf(item["drawing_theme"])
        attachments = [
            NoticeAttachmentWrite(name=name, document_id=(await store_pdf(session, pdf)).id)
            for name, pdf in pdfs_by_name.items()
        ]
        day_count = item.get("day_count")
        values = NoticeWrite(
            title=item["title"],
            reference_number=reference_number,
            department_id=await get_department_id(session, item["department"]),
            posted_at=posted_at,
            remove_at=posted_at + timedelta(days=day_count) if day_count else None,
            attachments=attachments,
        )
        await create_notice(session, values)
