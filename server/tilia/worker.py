"""The process that runs scheduled jobs."""

import asyncio
import signal
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from tilia.core.clock import get_current_time
from tilia.core.jobs import Job, run_job
from tilia.core.logs import configure_logging
from tilia.core.rate_limit import delete_expired_counters
from tilia.features import import_feature_modules

# A running job holds one connection for its lock and others for its work.
MAX_CONCURRENT_JOBS = 4


def list_jobs() -> list[Job]:
    feature_jobs = [job for module in import_feature_modules("jobs") for job in module.JOBS]
    return [Job(delete_expired_counters, timedelta(hours=1)), *feature_jobs]


async def run_worker() -> None:
    configure_logging()
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_JOBS)

    async def run_limited_job(job: Job) -> None:
        async with semaphore:
            await run_job(job)

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in list_jobs():
        scheduler.add_job(
            run_limited_job,
            "interval",
            args=[job],
            name=job.function.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    stop_event = asyncio.Event()
    asyncio.get_running_loop().add_signal_handler(signal.SIGTERM, stop_event.set)
    scheduler.start()
    await stop_event.wait()
    scheduler.shutdown()
