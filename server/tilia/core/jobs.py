"""Scheduled work. A feature lists its own as `JOBS` in its `jobs.py`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy import func, select

from tilia.core.database import open_transaction

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    function: Callable[[], Awaitable[object]]
    interval: timedelta


async def run_job(job: Job) -> None:
    """Run `job` unless another worker is running it."""
    job_name = job.function.__name__
    try_lock = func.pg_try_advisory_xact_lock(func.hashtextextended(f"job:{job_name}", 0))
    try:
        async with open_transaction() as lock_session:
            if await lock_session.scalar(select(try_lock)):
                await job.function()
    except Exception as error:
        logger.error("job_failed", job=job_name, exc_info=error)
