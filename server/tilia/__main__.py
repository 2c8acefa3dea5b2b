"""The `tilia` command."""

import json
import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from tilia.app import build_openapi_document
from tilia.core.database import run_with_database
from tilia.core.settings import Settings, get_settings
from tilia.features import import_feature_modules, load_models
from tilia.migrations import upgrade_database
from tilia.notifications.socket_protocol import BoundedWebSocketProtocol
from tilia.worker import run_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    upgrade_database()


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
    trusted_proxy: Annotated[
        str | None, typer.Option(help="Address or network whose X-Forwarded-For is trusted.")
    ] = None,
) -> None:
    """Serve the HTTP API."""
    get_settings()
    uvicorn.run(
        "tilia.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        proxy_headers=trusted_proxy is not None,
        forwarded_allow_ips=trusted_proxy,
        # Uvicorn's access and WebSocket logs hold client addresses.
        access_log=False,
        log_level="warning",
        server_header=False,
        timeout_graceful_shutdown=10,
        ws=BoundedWebSocketProtocol,
        # Compression doubles the memory of a socket, and clients send nothing.
        ws_per_message_deflate=False,
        ws_max_size=1024,
    )


@cli.command("worker")
def start_worker() -> None:
    """Run the scheduled jobs."""
    get_settings()
    run_with_database(run_worker())


@cli.command("export-openapi")
def export_openapi(output_file: Annotated[Path | None, typer.Argument()] = None) -> None:
    """Write the OpenAPI document to OUTPUT_FILE, or to standard output."""
    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False) + "\n"
    if output_file:
        output_file.write_text(document, encoding="utf-8")
    else:
        typer.echo(document, nl=False)


def describe_settings_error(error: ValidationError) -> str:
    causes = [f"{str(issue['loc'][0]).upper()} ({issue['msg']})" for issue in error.errors()]
    return f"Missing or invalid environment variables: {', '.join(causes)}"


def main() -> None:
    load_models()
    for module in import_feature_modules("commands"):
        cli.add_typer(module.cli)
    try:
        cli()
    except OperationalError as error:
        sys.exit(f"The database at DATABASE_URL failed: {str(error.orig).splitlines()[0]}")
    except ValidationError as error:
        if error.title != Settings.__name__:
            raise
        sys.exit(describe_settings_error(error))


if __name__ == "__main__":
    main()
