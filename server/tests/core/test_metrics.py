import pytest
from prometheus_client import REGISTRY

from tilia.core.settings import get_settings


@pytest.fixture
def metrics_token(monkeypatch):
    monkeypatch.setattr(get_settings(), "metrics_token", "secret")


async def test_metrics_count_requests_by_route(client, metrics_token):
    await client.get("/api/v1/news")

    response = await client.get("/metrics", headers={"Authorization": "Bearer secret"})

    assert 'tilia_request_duration_seconds_count{route="list_news",status="200"}' in response.text


async def test_metrics_count_a_cache_hit_under_its_route(client):
    labels = {"route": "list_news", "status": "200"}
    await client.get("/api/v1/news")
    miss_count = REGISTRY.get_sample_value("tilia_request_duration_seconds_count", labels)

    await client.get("/api/v1/news")

    total_count = REGISTRY.get_sample_value("tilia_request_duration_seconds_count", labels)
    assert total_count == miss_count + 1


async def test_metrics_refuse_a_wrong_token(client, metrics_token):
    response = await client.get("/metrics", headers={"Authorization": "Bearer guess"})

    assert response.status_code == 404


async def test_metrics_do_not_exist_without_a_configured_token(client):
    response = await client.get("/metrics", headers={"Authorization": "Bearer None"})

    assert response.status_code == 404
