from collections.abc import Mapping, Sequence
from typing import ClassVar

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.imports import fields
from tilia.imports.fields import ImportField
from tilia.imports.kinds.base import ImportContext, ImportKind, KeyParts, Values, differs_only_in
from tilia.imports.mapping import MappedRow
from tilia.imports.models import KindName
from tilia.imports.values.choices import split_list
from tilia.officers import service
from tilia.officers.models import OfficerArea
from tilia.officers.schemas import OfficerAreaWrite


class OfficersKind(ImportKind[OfficerArea, OfficerAreaWrite]):
    """An area is one row with a list of streets, or one row for each street."""

    name = KindName.OFFICERS
    model = OfficerArea
    schema = OfficerAreaWrite
    required_fields = (fields.STREETS, fields.OFFICER_ROLE, fields.PHONE)
    title_field = "officer_role"
    detail_fields = ("name", "phone", "streets")
    template_row: ClassVar[Mapping[ImportField, str]] = {
        fields.AREA_NAME: "1",
        fields.STREETS: "Lipová, Školní",
        fields.OFFICER_ROLE: "Okrskář",
        fields.PHONE: "222 000 156",
        fields.HOURS: "8:00–16:00",
    }
    fields = tuple(template_row)

    def convert_row(self, row: MappedRow, context: ImportContext) -> Values:
        street_names = row.parse_required(
            "streets",
            lambda text: {context.streets.resolve_street(name).name for name in split_list(text)},
        )
        return {
            "streets": sorted(street_names),
            "officer_role": row.require_text("officer_role"),
            "phone": " ".join(row.require_text("phone").split()),
            **row.parse_mapped("name"),
            **row.parse_mapped("hours", empty_value=""),
        }

    def build_natural_key(self, values: Values) -> KeyParts:
        return values.get("name"), values["officer_role"], values["phone"]

    def build_fallback_key(self, values: Values) -> KeyParts:
        return (values.get("name") or values["streets"],)

    def merge_values(self, values: Values, other_values: Values) -> bool:
        if not differs_only_in(values, other_values, "streets"):
            return False
        values["streets"] = sorted({*values["streets"], *other_values["streets"]})
        return True

    def read_values(self, entity: OfficerArea) -> Values:
        street_names = sorted(street.name for street in entity.streets)
        return super().read_values(entity) | {"streets": street_names}

    async def create_entities(
        self, session: AsyncSession, values_list: Sequence[OfficerAreaWrite]
    ) -> Sequence[OfficerArea]:
        return [await service.create_officer_area(session, values) for values in values_list]

    async def update_entities(
        self, session: AsyncSession, updates: Sequence[tuple[OfficerArea, OfficerAreaWrite]]
    ) -> Sequence[OfficerArea]:
        return [
            await service.update_officer_area(session, area, values) for area, values in updates
        ]
