import asyncio
import inspect
from datetime import UTC, datetime, timedelta

import time_machine

from tilia.core.database import open_transaction


async def call_service(service_function, *arguments, **keyword_arguments):
    """Call a service function in a transaction of its own."""
    async with open_transaction() as session:
        return await service_function(session, *arguments, **keyword_arguments)


async def wait_until(check_condition, timeout_seconds=20):
    """Poll a function or coroutine function until it returns a true value."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = check_condition()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(0.02)


def get_problem(response):
    return response.status_code, response.json()["code"]


def get_item_values(response, field):
    return [item[field] for item in response.json()["items"]]


def get_time_from_now(**offset):
    return datetime.now(UTC) + timedelta(**offset)


def shift_clock(**offset):
    """Return a context in which the clock is moved by the `timedelta` arguments in `offset`."""
    return time_machine.travel(get_time_from_now(**offset))
