import pytest

from tests.support import get_problem

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_returns_a_problem_document(client):
    response = await client.get("/api/v1/unknown")

    assert get_problem(response) == (404, "not_found")
    assert response.headers["Content-Type"] == "application/problem+json"


async def test_message_follows_accept_language(client):
    response = await client.get("/api/v1/unknown", headers={"Accept-Language": "de, cs-CZ;q=0.8"})

    assert response.json()["message"] == "Tato položka už není k dispozici."


async def test_invalid_parameter_is_named(client):
    response = await client.get("/api/v1/news", params={"limit": 101})

    assert response.json()["errors"] == {"limit": "The value must be at most 100."}


async def test_nul_in_a_query_parameter_returns_422(client):
    response = await client.get("/api/v1/news", params={"query": "a\x00"})

    assert get_problem(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "body", [rb'{"text": "lone surrogate \ud800"}', b'{"text": NaN}', b'{"text": ', b"[]"]
)
async def test_malformed_body_returns_422(client, body):
    response = await client.post("/api/v1/suggestions", content=body, headers=JSON_HEADERS)

    assert get_problem(response) == (422, "invalid_request")


async def test_body_over_the_limit_returns_413(client):
    response = await client.post("/api/v1/suggestions", json={"text": "a" * 2**20})

    assert get_problem(response) == (413, "body_too_large")


async def test_chunked_body_over_the_limit_returns_413(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * 2**19

    response = await client.post(
        "/api/v1/suggestions", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert get_problem(response) == (413, "body_too_large")


async def test_device_route_without_install_id_returns_401(client):
    del client.headers["X-Install-Id"]

    response = await client.get("/api/v1/reports")

    assert get_problem(response) == (401, "install_id_missing")


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
async def test_health_check_returns_204(client, path):
    assert (await client.get(path)).status_code == 204
