"""Look-ups and updates that every feature's service shares."""

from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.errors import EditConflictError, NotFoundError
from tilia.core.models import Entity, VersionedEntity

EntityT = TypeVar("EntityT", bound=Entity)


async def get_entity(
    session: AsyncSession, model: type[EntityT], entity_id: UUID, *filters: ColumnElement[bool]
) -> EntityT:
    """Return the row with `entity_id` that passes `filters`, or raise a 404."""
    entity = await session.scalar(select(model).where(model.id == entity_id, *filters))
    if entity is None:
        raise NotFoundError(f"{model.__name__} {entity_id} does not exist")
    return entity


async def add_entity(session: AsyncSession, entity: EntityT) -> EntityT:
    """Insert `entity` now, so that its ID and defaults are set."""
    session.add(entity)
    await session.flush()
    return entity


async def update_entity(session: AsyncSession, entity: EntityT, values: BaseModel) -> EntityT:
    """Copy every field of `values` except `version` to the column of the same name."""
    for name, value in values.model_dump(exclude={"version"}).items():
        setattr(entity, name, value)
    await session.flush()
    return entity


def check_version(entity: VersionedEntity, expected_version: int) -> None:
    if entity.version != expected_version:
        raise EditConflictError(f"version is {entity.version}, expected {expected_version}")
