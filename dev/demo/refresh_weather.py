"""Keeps the demo's forecast fresh while `npm run dev` runs."""

import asyncio
from contextlib import suppress
from datetime import timedelta

from dev.databases import load_development_environment
from dev.demo.weather import seed_weather
from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction, run_with_database
from tilia.core.jobs import Job, run_job
from tilia.features import load_models
from tilia.weather.service import get_weather

MAX_FORECAST_AGE = timedelta(hours=1)


async def refresh_weather() -> None:
    """Replace only an old forecast, so that one entered in the back office stays for a while."""
    async with open_transaction() as session:
        updated_at = (await get_weather(session)).updated_at
        if updated_at is None or get_current_time() - updated_at > MAX_FORECAST_AGE:
            await seed_weather(session)


async def refresh_forever() -> None:
    job = Job(refresh_weather, interval=timedelta(minutes=1))
    while True:
        await run_job(job)
        await asyncio.sleep(job.interval.total_seconds())


if __name__ == "__main__":
    load_development_environment()
    load_models()
    with suppress(KeyboardInterrupt):
        run_with_database(refresh_forever())
