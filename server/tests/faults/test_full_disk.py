import errno
import os

import pytest

from tests.support import get_problem
from tilia.core.settings import get_settings


@pytest.fixture
def fill_disk(monkeypatch):
    """The first file is written whole; storing any further one raises ENOSPC."""
    synced_descriptors = []

    def sync_file(descriptor):
        synced_descriptors.append(descriptor)
        if len(synced_descriptors) > 1:
            raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", sync_file)


async def test_full_disk_returns_503(client, post_report, report_photo, fill_disk):
    response = await post_report(client, photos=[report_photo])

    assert get_problem(response) == (503, "service_unavailable")


async def test_full_disk_leaves_no_row_or_file(client, post_report, report_photo, fill_disk):
    await post_report(client, photos=[report_photo])

    assert (await client.get("/api/v1/reports")).json()["items"] == []
    assert list(get_settings().media_directory.glob("*/*")) == []
