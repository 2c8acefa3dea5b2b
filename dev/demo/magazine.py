import re
from io import BytesIO

import nh3
from dateutil.relativedelta import relativedelta
from fpdf import FPDF
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.artwork import draw_artwork
from dev.demo.content import ContentItem, load_items
from dev.demo.pdfs import add_heading, add_paragraph, create_pdf, store_pdf
from tilia.district.service import get_current_date
from tilia.magazine.schemas import MagazineIssueWrite
from tilia.magazine.service import create_magazine_issue

# The title and colour of each issue, newest first, by the theme of its cover story.
COVERS_BY_THEME = {
    "park": ("The lindens are back", "#1F6547"),
    "market": ("Saturday at the market", "#A8432F"),
    "lamp": ("New light in the old town", "#1F3556"),
    "pond": ("Our pond, clean again", "#24578F"),
    "theatre": ("Fifty years on stage", "#6E2440"),
    "festival": ("The festival in pictures", "#5F468F"),
}
TEXT_BLOCK_PATTERN = re.compile(r"<(p|h2|li)>(.*?)</\1>", re.DOTALL)

# A news item with its index, which is the variant of its illustration.
Article = tuple[int, ContentItem]


def add_cover(pdf: FPDF, label: str, title: str, color: str, article: Article) -> None:
    variant, item = article
    pdf.add_page()
    pdf.set_fill_color(color)
    pdf.rect(0, 0, pdf.w, pdf.h, style="F")
    add_paragraph(pdf, "Linden Leaf", 54, "#FFFFFF")
    add_paragraph(pdf, f"The Linden Hill magazine · {label}", 14, "#FFFFFF")
    pdf.image(BytesIO(draw_artwork(item["theme"], variant).content), x=-12, y=56, w=pdf.w + 24)
    pdf.set_y(171)
    add_paragraph(pdf, title, 25, "#FFFFFF")


def add_article(pdf: FPDF, article: Article) -> None:
    variant, item = article
    pdf.add_page()
    pdf.image(BytesIO(draw_artwork(item["theme"], variant).thumbnail_content), w=pdf.epw)
    pdf.ln(5)
    add_heading(pdf, item["title"])
    for tag, html in TEXT_BLOCK_PATTERN.findall(item["body"]):
        text = " ".join(nh3.clean(html, tags=set()).split())
        if tag == "h2":
            add_heading(pdf, text, 12)
        else:
            add_paragraph(pdf, f"• {text}" if tag == "li" else text, 10)


async def seed_magazine(session: AsyncSession) -> None:
    today = await get_current_date(session)
    articles = [article for article in enumerate(load_items("news")) if "theme" in article[1]]
    articles_by_theme = {article[1]["theme"]: article for article in articles}
    other_articles = [article for article in articles if article[1]["theme"] not in COVERS_BY_THEME]
    for index, (theme, (title, color)) in enumerate(COVERS_BY_THEME.items()):
        month = today - relativedelta(months=index)
        pdf = create_pdf()
        add_cover(pdf, f"{month.month}/{month.year}", title, color, articles_by_theme[theme])
        for article in (articles_by_theme[theme], *other_articles[index * 2 : index * 2 + 3]):
            add_article(pdf, article)
        document = await store_pdf(session, pdf)
        await create_magazine_issue(
            session,
            MagazineIssueWrite(
                year=month.year, number=month.month, title=title, document_id=document.id
            ),
        )
