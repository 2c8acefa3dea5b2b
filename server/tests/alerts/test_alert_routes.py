from tests.support import get_item_values, get_problem, get_time_from_now


async def test_list_alerts_returns_most_severe_first(client, create_alert):
    await create_alert(severity="critical")
    await create_alert(severity="info")
    await create_alert(severity="warning")

    response = await client.get("/api/v1/alerts")

    assert get_item_values(response, "severity") == ["critical", "warning", "info"]


async def test_list_alerts_hides_draft_scheduled_and_expired_alerts(client, create_alert):
    await create_alert(title="Valid")
    await create_alert(is_draft=True)
    await create_alert(published_at=get_time_from_now(hours=1))
    await create_alert(
        published_at=get_time_from_now(hours=-2), valid_to=get_time_from_now(hours=-1)
    )

    response = await client.get("/api/v1/alerts")

    assert get_item_values(response, "title") == ["Valid"]


async def test_get_alert_returns_expired_alert(client, create_alert):
    alert = await create_alert(
        title="Storm",
        published_at=get_time_from_now(hours=-2),
        valid_to=get_time_from_now(hours=-1),
    )

    response = await client.get(f"/api/v1/alerts/{alert.id}")

    assert response.json()["title"] == "Storm"


async def test_get_alert_returns_404_for_draft(client, create_alert):
    draft = await create_alert(is_draft=True)

    response = await client.get(f"/api/v1/alerts/{draft.id}")

    assert get_problem(response) == (404, "not_found")


async def test_alert_that_editor_creates_is_public(client, create_staff_client):
    editor = await create_staff_client("editor")
    values = {
        "title": "Gas leak",
        "body": "Close windows.",
        "validTo": get_time_from_now(hours=1).isoformat(),
    }

    await editor.post("/api/v1/admin/alerts", json=values)

    assert get_item_values(await client.get("/api/v1/alerts"), "title") == ["Gas leak"]


async def test_create_alert_rejects_end_before_publication(create_staff_client):
    editor = await create_staff_client("editor")
    values = {
        "title": "Gas leak",
        "body": "Close windows.",
        "validTo": get_time_from_now(hours=-1).isoformat(),
    }

    response = await editor.post("/api/v1/admin/alerts", json=values)

    assert (response.status_code, list(response.json()["errors"])) == (422, ["validTo"])


async def test_update_alert_returns_409_for_stale_version(create_staff_client, create_alert):
    editor = await create_staff_client("editor")
    url = f"/api/v1/admin/alerts/{(await create_alert()).id}"
    values = (await editor.get(url)).json()
    await editor.put(url, json={**values, "title": "First edit"})

    response = await editor.put(url, json={**values, "title": "Second edit"})

    assert get_problem(response) == (409, "edit_conflict")


async def test_create_alert_stores_street_list_spelling(create_alert, create_street):
    await create_street(name="Bělohorská")

    alert = await create_alert(streets=["belohorska"])

    assert alert.streets == ["Bělohorská"]


async def test_create_alert_rejects_unknown_street(create_staff_client):
    editor = await create_staff_client("editor")
    values = {
        "title": "Gas leak",
        "body": "Close windows.",
        "validTo": get_time_from_now(hours=1).isoformat(),
    }

    response = await editor.post("/api/v1/admin/alerts", json={**values, "streets": ["Atlantis"]})

    assert (response.status_code, list(response.json()["errors"])) == (422, ["streets"])
