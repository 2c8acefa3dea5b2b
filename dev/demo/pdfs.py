"""The layout that the demo's notices and magazine share."""

from pathlib import Path

from fpdf import FPDF, XPos, YPos
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.documents.models import Document
from tilia.documents.pdf import process_pdf
from tilia.documents.service import store_document

# The PDF standard fonts have no Czech letters.
FONT_PATH = (
    Path(__file__).parents[2]
    / "node_modules/@expo-google-fonts/geologica/400Regular/Geologica_400Regular.ttf"
)
TEXT_COLOR = "#171C19"
BRAND_COLOR = "#1F6547"


def create_pdf() -> FPDF:
    pdf = FPDF(format="A5")
    pdf.set_margin(14)
    pdf.add_font("Geologica", fname=FONT_PATH)
    pdf.set_font("Geologica")
    return pdf


def add_paragraph(pdf: FPDF, text: str, size: float = 11, color: str = TEXT_COLOR) -> None:
    pdf.set_font_size(size)
    pdf.set_text_color(color)
    pdf.multi_cell(0, 1.5 + size * 0.38, text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT)
    pdf.ln(3)


def add_heading(pdf: FPDF, text: str, size: float = 17) -> None:
    add_paragraph(pdf, text, size, BRAND_COLOR)


async def store_pdf(session: AsyncSession, pdf: FPDF) -> Document:
    return await store_document(session, await process_pdf(bytes(pdf.output())))
