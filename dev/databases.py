"""Creates, empties and drops the databases of development and tests."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
from dotenv import load_dotenv
from psycopg import sql
from sqlalchemy import make_url, text

from tilia.core.database import open_transaction
from tilia.core.models import Base
from tilia.core.response_cache import response_cache
from tilia.core.settings import get_settings
from tilia.migrations import upgrade_database


def load_development_environment() -> None:
    load_dotenv(Path(__file__).parent / "dev.env")


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def execute_on_cluster(database_url: str, statement: str) -> None:
    """Run `statement`, whose `{}` stands for the database that `database_url` names."""
    database_name = sql.Identifier(make_url(database_url).database or "")
    cluster_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(cluster_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(sql.SQL(statement).format(database_name))


def create_database(database_url: str) -> None:
    execute_on_cluster(database_url, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")


@contextmanager
def use_temporary_storage() -> Iterator[None]:
    """Point the settings at a new, migrated database and an empty media directory."""
    load_development_environment()
    database_name = f"tilia_test_{secrets.token_hex(6)}"
    database_url = replace_database_name(os.environ["DATABASE_URL"], database_name)
    create_database(database_url)
    try:
        with TemporaryDirectory(prefix="tilia-media-") as media_directory:
            os.environ.update(DATABASE_URL=database_url, MEDIA_DIRECTORY=media_directory)
            get_settings.cache_clear()
            upgrade_database()
            yield
    finally:
        execute_on_cluster(database_url, "DROP DATABASE {} WITH (FORCE)")


async def delete_all_data() -> None:
    """Empty every table and the media directory."""
    # DELETE is much faster than TRUNCATE on tables this small.
    statements = [f'DELETE FROM "{table.name}"' for table in reversed(Base.metadata.sorted_tables)]
    async with open_transaction() as session:
        await session.execute(text(";".join(statements)))
    response_cache.clear_entries()
    for file_path in get_settings().media_directory.glob("*/*"):
        file_path.unlink()
