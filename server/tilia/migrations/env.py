from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from tilia.core.database import build_driver_url
from tilia.core.models import Base, MediaReference
from tilia.core.settings import get_settings
from tilia.features import load_models


def render_item(item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Keep application types out of generated migrations."""
    return "sa.Text()" if item_type == "type" and isinstance(item, MediaReference) else False


load_models()
engine = create_engine(build_driver_url(get_settings().database_url), poolclass=NullPool)
with engine.begin() as connection:
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("migrations", 0))))
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    context.run_migrations()
