from collections.abc import Sequence

from fpdf import FPDF


def build_pdf(page_texts: Sequence[str], password: str | None = None) -> bytes:
    """Return a PDF with one line of Latin-1 text a page. An empty text makes a page like a scan."""
    pdf = FPDF()
    pdf.set_font("Helvetica")
    if password:
        pdf.set_encryption(owner_password=password, user_password=password)
    for text in page_texts:
        pdf.add_page()
        pdf.text(20, 30, text)
    return bytes(pdf.output())
