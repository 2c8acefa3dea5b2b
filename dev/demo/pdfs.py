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


class DemoPdf(FPDF):
    def __init__(self) -> None:
        super().__init__(format="A5")
        self.set_margin(14)
        self.add_font("Geologica", fname=FONT_PATH)
        self.set_font("Geologica")

    def add_paragraph(self, text: str, size: float = 11, color: str = TEXT_COLOR) -> None:
        self.set_font_size(size)
        self.set_text_color(color)
        self.multi_cell(0, 1.5 + size * 0.38, text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT)
        self.ln(3)

    def add_heading(self, text: str, size: float = 17) -> None:
        self.add_paragraph(text, size, BRAND_COLOR)


async def store_pdf(session: AsyncSession, pdf: FPDF) -> Document:
    return await store_document(session, await process_pdf(bytes(pdf.output())))
