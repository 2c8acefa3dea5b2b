"""Each test process has a migrated database of its own, emptied before every test."""

from pathlib import Path
from uuid import uuid4

import httpx2
import hypothesis
import pytest

from dev.databases import delete_all_data, use_temporary_storage
from tests.support import wait_until
from tilia.app import create_app
from tilia.core.listener import database_listener

# A feature's fixtures are in `tests/fixtures/<feature>.py` and available to every test.
pytest_plugins = [
    f"tests.fixtures.{path.stem}" for path in sorted(Path(__file__).parent.glob("fixtures/*.py"))
]

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session", autouse=True)
def temporary_storage():
    with use_temporary_storage():
        yield


@pytest.fixture(scope="session")
async def running_app(temporary_storage, anyio_backend):
    app = create_app()
    async with app.router.lifespan_context(app):
        await wait_until(lambda: database_listener.is_connected)
        yield app


@pytest.fixture
async def database(running_app):
    await delete_all_data()


@pytest.fixture
def create_client(running_app, database):
    """Return a factory of API clients, each a new device."""

    def create_device_client():
        return httpx2.AsyncClient(
            transport=httpx2.ASGITransport(running_app),
            base_url="https://testserver",
            headers={"X-Install-Id": str(uuid4())},
        )

    return create_device_client


@pytest.fixture
def client(create_client):
    return create_client()
