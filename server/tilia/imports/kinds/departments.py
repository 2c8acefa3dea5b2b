from collections.abc import Mapping, Sequence
from typing import ClassVar

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.departments import service
from tilia.departments.models import Department
from tilia.departments.schemas import DepartmentWrite
from tilia.imports import fields
from tilia.imports.fields import ImportField
from tilia.imports.kinds.base import ImportContext, ImportKind, KeyParts, Values
from tilia.imports.mapping import MappedRow
from tilia.imports.models import KindName


class DepartmentsKind(ImportKind[Department, DepartmentWrite]):
    name = KindName.DEPARTMENTS
    model = Department
    schema = DepartmentWrite
    required_fields = (fields.DEPARTMENT_NAME,)
    detail_fields = ("phone", "email", "room")
    identity_fields = ("name", "phone", "email")
    template_row: ClassVar[Mapping[ImportField, str]] = {
        fields.DEPARTMENT_NAME: "Matrika",
        fields.AGENDA: "",
        fields.PHONE: "222 000 111",
        fields.EMAIL: "matrika@example.org",
        fields.ROOM: "104",
        fields.HOURS: "8:00–17:00",
    }
    fields = (*template_row, fields.KEY)

    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        return {
            "name": row.require_text("name"),
            **row.parse_mapped("agenda", "phone", "email", "room", "hours", empty_value=""),
        }

    def build_natural_key(self, values: Values) -> KeyParts:
        return (values["name"],)

    async def create_entities(
        self, session: AsyncSession, values_list: Sequence[DepartmentWrite]
    ) -> Sequence[Department]:
        return [await service.create_department(session, values) for values in values_list]

    async def update_entities(
        self, session: AsyncSession, updates: Sequence[tuple[Department, DepartmentWrite]]
    ) -> Sequence[Department]:
        return [
            await service.update_department(session, department, values)
            for department, values in updates
        ]

    async def remove_entity(self, session: AsyncSession, entity: Department) -> None:
        await service.delete_department(session, entity.id)
