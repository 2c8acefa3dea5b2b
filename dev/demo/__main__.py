"""Migrates DATABASE_URL and loads the demo district into it."""

import sys
from typing import Annotated

import psycopg
import typer
from sqlalchemy import make_url

from dev.databases import create_database, load_development_environment
from dev.demo.seed import seed_demo_district
from tilia.core.database import run_with_database
from tilia.core.settings import get_settings
from tilia.features import load_models
from tilia.migrations import upgrade_database

# The comments of the `public` schema that mark a database as disposable.
LOADING_MARKER = "Tilia demo district (loading)"
LOADED_MARKER = "Tilia demo district"


def connect_to_database(database_url: str) -> psycopg.Connection:
    """Connect, creating the database first if it is missing."""
    try:
        return psycopg.connect(database_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError:
        create_database(database_url)
        return psycopg.connect(database_url, autocommit=True)


def load_demo(connection: psycopg.Connection, reset: bool) -> None:
    [(marker, table_count)] = connection.execute(
        "SELECT obj_description(to_regnamespace('public'), 'pg_namespace'), count(*)"
        " FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')"
    )
    if table_count and marker not in {LOADING_MARKER, LOADED_MARKER}:
        sys.exit("DATABASE_URL names a database that is not a demo. Point it at a new database.")
    if marker == LOADED_MARKER and not reset:
        upgrade_database()
        return
    if table_count:
        connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    connection.execute(f"COMMENT ON SCHEMA public IS '{LOADING_MARKER}'")
    upgrade_database()
    run_with_database(seed_demo_district())
    connection.execute(f"COMMENT ON SCHEMA public IS '{LOADED_MARKER}'")
    typer.echo("Loaded the demo district.")


def main(reset: Annotated[bool, typer.Option(help="Reload a demo database.")] = False) -> None:
    load_development_environment()
    load_models()
    database_url = get_settings().database_url
    try:
        connection = connect_to_database(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(f"Start PostgreSQL or set DATABASE_URL: {make_url(database_url)} failed: {cause}")
    with connection:
        load_demo(connection, reset)


typer.run(main)
