import os
import subprocess
from pathlib import Path

import pytest
from sqlalchemy import make_url

from dev.databases import create_database, execute_on_cluster, replace_database_name
from tests.processes import SERVER_DIRECTORY, run_api

DEPLOY_DIRECTORY = SERVER_DIRECTORY.parent / "deploy"


def run_script(name, argument, **environment):
    command = [DEPLOY_DIRECTORY / name, argument]
    return subprocess.run(command, env=os.environ | environment, capture_output=True, text=True)


@pytest.fixture
def empty_storage(tmp_path):
    source_url = os.environ["DATABASE_URL"]
    database_url = replace_database_name(source_url, f"{make_url(source_url).database}_restored")
    create_database(database_url)
    yield {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": str(tmp_path / "media")}
    execute_on_cluster(database_url, "DROP DATABASE {} WITH (FORCE)")


async def test_restored_server_has_the_report_and_its_photo(
    client, post_report, report_photo, empty_storage, tmp_path
):
    report = (await post_report(client, photos=[report_photo])).json()
    photo_path = f"/media/images/{Path(report['photoUrls'][0]).name}"
    backup_directory = run_script("backup.sh", tmp_path).stdout.strip()

    run_script("restore.sh", backup_directory, **empty_storage).check_returncode()

    async with run_api(**empty_storage) as (_, api):
        reports = await api.get("/api/v1/reports", headers=client.headers)
        photo = await api.get(photo_path)
    assert reports.json()["items"] == [report]
    assert photo.content == (await client.get(photo_path)).content


def test_restore_refuses_a_database_with_tables(tmp_path):
    result = run_script("restore.sh", tmp_path)

    assert (result.returncode, "must name an empty database" in result.stderr) == (1, True)
