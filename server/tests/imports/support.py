import json
from io import BytesIO

from openpyxl import Workbook
from sqlalchemy import select

from tilia.core.database import open_transaction


async def list_rows(model):
    """Return the rows of `model` in the order of their creation."""
    async with open_transaction() as session:
        return (await session.scalars(select(model).order_by(model.created_at))).unique().all()


async def edit_row(row, **values):
    async with open_transaction() as session:
        stored_row = await session.get(type(row), row.id)
        for name, value in values.items():
            setattr(stored_row, name, value)


async def delete_row(row):
    async with open_transaction() as session:
        await session.delete(await session.get(type(row), row.id))


def get_counts(summary):
    """Return the counts that are not zero, as in `{"created": 2}`."""
    counts = summary.model_dump(exclude={"rejected_rows", "warnings"})
    return {name.removesuffix("_count"): count for name, count in counts.items() if count}


def build_xlsx(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_rss(*items):
    return f'<rss version="2.0"><channel>{"".join(items)}</channel></rss>'


def build_rss_item(title, published_at="Thu, 03 Sep 2026 06:15:33 GMT", extra_xml=""):
    return f"<item><title>{title}</title><pubDate>{published_at}</pubDate>{extra_xml}</item>"


def build_board(*notices):
    return json.dumps({"typ": "Úřední deska", "informace": notices})


def build_board_notice(title, **properties):
    return {
        "iri": f"urn:notice:{title}",
        "název": {"cs": title},
        "vyvěšení": {"typ": "Časový okamžik", "datum": "2020-01-20"},
        "relevantní_do": {"typ": "Časový okamžik", "nespecifikovaný": True},
        **properties,
    }
