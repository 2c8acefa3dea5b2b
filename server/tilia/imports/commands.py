"""`python -m tilia import KIND FILE`."""

from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.orm.exc import StaleDataError

from tilia.core.database import open_transaction, run_with_database
from tilia.core.errors import EditConflictError, ProblemError
from tilia.core.language import Language
from tilia.imports import service
from tilia.imports.kinds.registry import KINDS_BY_NAME
from tilia.imports.models import KindName
from tilia.imports.planning import ImportPlan
from tilia.imports.readers.table import MAX_FILE_BYTES
from tilia.imports.schemas import Action, ImportOptions, ImportSummary

MIN_PROGRESS_ROW_COUNT = 5000
PROGRESS_STEP_ROW_COUNT = 5000
MAX_PRINTED_ROW_COUNT = 100
LABELS_BY_LISTED_ACTION = {
    Action.KEPT: "Changed by staff, kept (see --overwrite-edited)",
    Action.MISSING: "Not in the file, kept (see --remove-missing)",
    Action.REMOVED: "Not in the file, removed",
}

cli = typer.Typer()


def parse_assignments(assignments: list[str] | None, option_name: str) -> dict[str, str]:
    values_by_name: dict[str, str] = {}
    for assignment in assignments or []:
        name, separator, value = assignment.partition("=")
        if not separator or name in values_by_name:
            message = f"expected NAME=VALUE with each NAME once, got {assignment!r}"
            raise typer.BadParameter(message, param_hint=option_name)
        values_by_name[name] = value
    return values_by_name


def print_progress(stage: str, finished_count: int, total_count: int) -> None:
    is_step = finished_count % PROGRESS_STEP_ROW_COUNT == 0 or finished_count == total_count
    if total_count >= MIN_PROGRESS_ROW_COUNT and is_step:
        typer.echo(f"{stage} {finished_count:,} of {total_count:,} rows", err=True)


def print_lines(lines: list[str]) -> None:
    for line in lines[:MAX_PRINTED_ROW_COUNT]:
        typer.echo(line)
    if len(lines) > MAX_PRINTED_ROW_COUNT:
        typer.echo(f"… and {len(lines) - MAX_PRINTED_ROW_COUNT:,} more")


def print_report(plan: ImportPlan, *, is_dry_run: bool) -> None:
    print_lines(
        [
            f"Row {row.row_number}{f', column {row.column}' if row.column else ''}: {row.message}"
            for row in plan.rejected_rows
        ]
    )
    if plan.is_blocked and not is_dry_run:
        return
    for action, label in LABELS_BY_LISTED_ACTION.items():
        titles = [change.values[plan.kind.title_field] for change in plan.list_changes(action)]
        print_lines([f"{label}: {title}" for title in titles])
    summary = plan.build_summary()
    typer.echo(
        f"{'Dry run: ' if is_dry_run else ''}{summary.created_count} created, "
        f"{summary.updated_count} updated, {summary.unchanged_count} unchanged, "
        f"{summary.kept_count} kept, {summary.removed_count} removed, "
        f"{summary.rejected_count} rejected"
    )


def print_json(plan: ImportPlan, *, is_dry_run: bool) -> None:
    summary = plan.build_summary()
    if plan.is_blocked and not is_dry_run:
        summary = ImportSummary(
            created_count=0, updated_count=0, unchanged_count=0, rejected_rows=plan.rejected_rows
        )
    excluded_fields = {"rejected_count", "warnings"}
    typer.echo(
        summary.model_dump_json(by_alias=True, exclude=excluded_fields, exclude_defaults=True)
    )


async def run_import(
    kind_name: KindName, file_name: str, content: bytes, options: ImportOptions, is_dry_run: bool
) -> ImportPlan:
    kind = KINDS_BY_NAME[kind_name]
    table = await service.read_file(kind, content, options)
    async with open_transaction() as session:
        plan = await service.plan_import(session, kind, table, options, Language.EN, print_progress)
        if not is_dry_run and not plan.is_blocked:
            await service.complete_import(session, plan, file_name, None, print_progress)
    return plan


def create_failure(message: str) -> typer.Exit:
    typer.echo(message, err=True)
    return typer.Exit(1)


@cli.command("import")
def import_file(
    kind: KindName,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    mapping: Annotated[
        list[str] | None,
        typer.Option("--map", metavar="FIELD=COLUMN", help="Read a field from this column."),
    ] = None,
    constants: Annotated[
        list[str] | None,
        typer.Option("--set", metavar="FIELD=VALUE", help="Give every row this value."),
    ] = None,
    filters: Annotated[
        list[str] | None,
        typer.Option("--where", metavar="COLUMN=VALUE", help="Import only rows with this value."),
    ] = None,
    source: Annotated[
        str | None, typer.Option(help="The name of the data set. Default: the file's name.")
    ] = None,
    skip_invalid: Annotated[
        bool, typer.Option("--skip-invalid", help="Write the valid rows despite rejected ones.")
    ] = False,
    remove_missing: Annotated[
        bool, typer.Option("--remove-missing", help="Remove this source's records not in FILE.")
    ] = False,
    overwrite_edited: Annotated[
        bool, typer.Option("--overwrite-edited", help="Also replace what staff have changed.")
    ] = False,
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Write nothing.")] = False,
    is_json: Annotated[bool, typer.Option("--json", help="Print the result as JSON.")] = False,
) -> None:
    """Import FILE in one transaction. Exits with 1 when the file or a rejected row stops it."""
    file_name = typer.format_filename(file, shorten=True)
    try:
        options = ImportOptions(
            source=source or file_name,
            mapping=parse_assignments(mapping, "--map"),
            constants=parse_assignments(constants, "--set"),
            filters=parse_assignments(filters, "--where"),
            skip_invalid=skip_invalid,
            remove_missing=remove_missing,
            overwrite_edited=overwrite_edited,
        )
    except ValidationError as error:
        issue = error.errors()[0]
        raise typer.BadParameter(f"{issue['loc'][0]}: {issue['msg']}") from error
    with file.open("rb") as stream:
        content = stream.read(MAX_FILE_BYTES + 1)
    try:
        plan = run_with_database(run_import(kind, file_name, content, options, is_dry_run))
    except ProblemError as error:
        raise create_failure(error.render_message(Language.EN)) from error
    except StaleDataError as error:
        raise create_failure(EditConflictError.message.en) from error
    (print_json if is_json else print_report)(plan, is_dry_run=is_dry_run)
    for warning in plan.warnings:
        typer.echo(warning, err=True)
    if plan.is_blocked:
        raise create_failure("Nothing was written. Correct the rows, or pass --skip-invalid.")
