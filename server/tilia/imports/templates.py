"""A workbook to fill in, for each kind that is imported from a table."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font

from tilia.core.errors import NotFoundError
from tilia.core.language import Language
from tilia.imports.kinds.base import AnyImportKind

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 22


def build_template(kind: AnyImportKind, language: Language) -> bytes:
    if not kind.template_row:
        raise NotFoundError(f"kind {kind.name} is not imported from a table")
    workbook = Workbook()
    sheet = workbook.active
    sheet.append([field.label.render_text(language) for field in kind.template_row])
    sheet.append(list(kind.template_row.values()))
    for cell in sheet[1]:
        cell.font = Font(bold=True)
        sheet.column_dimensions[cell.column_letter].width = COLUMN_WIDTH
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
