from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support import call_service, get_problem
from tilia.core.errors import RateLimitError
from tilia.core.rate_limit import RateLimit, consume_rate_limit, normalize_client_address
from tilia.core.settings import get_settings

ONE_AN_HOUR = RateLimit("test", 1, timedelta(hours=1))
NOON = datetime(2027, 5, 11, 12, tzinfo=UTC)


async def test_exceeded_limit_says_when_to_retry(database):
    with time_machine.travel(NOON, tick=False) as clock:
        await call_service(consume_rate_limit, ONE_AN_HOUR, "subject")
        clock.shift(timedelta(minutes=50))

        with pytest.raises(RateLimitError) as error:
            await call_service(consume_rate_limit, ONE_AN_HOUR, "subject")

    assert error.value.headers == {"Retry-After": "600"}


async def test_address_limit_spans_devices(create_client, monkeypatch):
    monkeypatch.setattr(get_settings(), "address_writes_per_hour", 1)
    suggestion = {"text": "Please add tram departures."}
    await create_client().post("/api/v1/suggestions", json=suggestion)

    response = await create_client().post("/api/v1/suggestions", json=suggestion)

    assert get_problem(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_normalize_client_address(host, expected_key):
    assert normalize_client_address(host) == expected_key
