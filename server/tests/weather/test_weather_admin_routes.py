from datetime import UTC, datetime, timedelta

import pytest

from tests.support import get_problem

WEATHER_PATH = "/api/v1/admin/weather"


async def put_conditions(editor, forecast, **conditions):
    now = {"temp": 21, "symbol": "clear"} | conditions
    return await editor.put(WEATHER_PATH, json=forecast | {"now": now})


async def test_saved_forecast_is_public(editor, client):
    await put_conditions(editor, (await editor.get(WEATHER_PATH)).json(), temp=-3)

    assert (await client.get("/api/v1/weather")).json()["now"]["temp"] == -3


async def test_update_from_an_old_version_returns_409(editor):
    forecast = (await editor.get(WEATHER_PATH)).json()
    await put_conditions(editor, forecast)

    assert get_problem(await put_conditions(editor, forecast)) == (409, "edit_conflict")


async def test_returned_version_allows_the_next_update(editor):
    day = {"date": "2100-01-01", "tempMin": 1, "tempMax": 2, "symbol": "fog"}
    forecast = (await editor.get(WEATHER_PATH)).json() | {"days": [day]}
    saved_forecast = (await put_conditions(editor, forecast)).json()

    assert (await put_conditions(editor, saved_forecast, temp=5)).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_is_stale"), [(179, False), (181, True)])
async def test_forecast_is_stale_after_three_hours(editor, age_minutes, expected_is_stale):
    updated_at = datetime.now(UTC) - timedelta(minutes=age_minutes)
    forecast = (await editor.get(WEATHER_PATH)).json()

    response = await put_conditions(editor, forecast, updatedAt=updated_at.isoformat())

    assert response.json()["isStale"] is expected_is_stale
