import json
import subprocess
import sys
from pathlib import Path

import pytest
from anyio import to_thread

import tilia
from tests.imports.support import build_rss, build_rss_item, list_rows
from tilia.places.models import Place

PLACES = "t;lat;lon;open\nLinden;50.08;14.42;yes\nMill;north;14.43;yes\nPond;50.1;14.5;no\n"
PLACE_OPTIONS = ("--map", "name=t", "--set", "type=playground", "--where", "open=yes")


@pytest.fixture
def run_import_command(database, tmp_path):
    def run_command(kind, content, *options):
        file_path = tmp_path / "export"
        file_path.write_text(content, encoding="utf-8")
        return subprocess.run(
            [sys.executable, "-m", "tilia", "import", kind, file_path, *options],
            cwd=Path(tilia.__file__).parents[1],
            capture_output=True,
            text=True,
        )

    return lambda *arguments: to_thread.run_sync(run_command, *arguments)


async def test_json_prints_the_counts(run_import_command):
    result = await run_import_command("news", build_rss(build_rss_item("Detour")), "--json")

    assert (result.returncode, json.loads(result.stdout)) == (
        0,
        {"createdCount": 1, "updatedCount": 0, "unchangedCount": 0, "rejectedRows": []},
    )


async def test_a_rejected_row_gives_exit_code_1(run_import_command):
    result = await run_import_command("places", PLACES, *PLACE_OPTIONS)

    assert (result.returncode, result.stdout) == (
        1,
        "Row 3, column lat: “north” is not a number.\n",
    )
    assert await list_rows(Place) == []


async def test_dry_run_reports_without_writing(run_import_command):
    options = (*PLACE_OPTIONS, "--skip-invalid", "--dry-run")

    result = await run_import_command("places", PLACES, *options)

    assert (result.returncode, "Dry run: 1 created" in result.stdout) == (0, True)
    assert await list_rows(Place) == []


async def test_an_unusable_file_gives_one_line(run_import_command):
    result = await run_import_command("places", "")

    assert (result.returncode, result.stderr) == (1, "The file has no records.\n")
