"""Sends generated input to every operation of the OpenAPI document, on the demo district."""

import os
import re
from collections import defaultdict

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from jsonschema import Draft202012Validator, ValidationError

from dev.demo.district import DEMO_INSTALL_ID
from dev.demo.seed import seed_demo_district
from tests.faults.request_strategies import build_requests
from tests.faults.schema_strategies import SchemaStrategies
from tests.support import get_item_values
from tilia.app import build_openapi_document
from tilia.core.settings import get_settings

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 12))
RECORD_COUNT = 12
MIN_SUCCESS_SHARE = 0.2
DOCUMENT = build_openapi_document()
# Reads first and deletions last, so that the demo's rows exist for as long as possible.
METHOD_ORDER = ["get", "put", "patch", "post", "delete"]


def list_operations(is_admin):
    operations = [
        (method, path, operation)
        for path, operations_by_method in DOCUMENT["paths"].items()
        for method, operation in operations_by_method.items()
        if ("admin" in operation.get("tags", [])) == is_admin
    ]
    return sorted(operations, key=lambda entry: METHOD_ORDER.index(entry[0]))


def check_response(response, operation):
    status = response.status_code
    assert status < 500, response.text
    declaration = operation["responses"]["4XX" if status >= 400 else str(status)]
    if "json" in response.headers.get("Content-Type", "") and status != 204:
        [content] = declaration["content"].values()
        schema = {**content["schema"], "components": DOCUMENT["components"]}
        Draft202012Validator(schema).validate(response.json())


def collect_field_values(value, known_values):
    if isinstance(value, list):
        for item in value[:RECORD_COUNT]:
            collect_field_values(item, known_values)
    elif isinstance(value, dict):
        for name, item in value.items():
            known_values[name].append(item)
            collect_field_values(item, known_values)


async def fetch_records(client, path):
    """Return the first records of the resource that `path` belongs to."""
    resource_path = re.match(r"/api/v1(/admin)?/[^/]+", path)[0]
    response = await client.get(resource_path)
    body = response.json() if response.is_success else {"items": []}
    return body.get("items", [body])[:RECORD_COUNT]


async def fetch_shared_values(client):
    """Return values of the fields that refer to another resource, or need a certain form."""
    [counter, *_] = await fetch_records(client, "/api/v1/counters")
    days = await client.get("/api/v1/booking-days", params={"counterId": counter["id"]})
    reports = await fetch_records(client, "/api/v1/admin/reports")
    return {
        "counterId": [counter["id"]],
        "departmentId": [counter["departmentId"]],
        "start": list(filter(None, get_item_values(days, "firstFreeStart"))),
        "originalId": [report["id"] for report in reports],
        "reportIds": [[report["id"]] for report in reports],
        "contact": ["eva@example.org", "777 123 456"],
        "email": ["eva@example.org", "jan@example.org"],
        "url": ["https://lindenhill.example/feed"],
    }


def generate_requests(strategy):
    requests = []

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(strategy)
    def collect_request(request):
        requests.append(request)

    collect_request()
    return requests


async def send_generated_requests(client, method, path, operation, shared_values):
    """Yield each response's status, and what is wrong with it."""
    records = await fetch_records(client, path)
    known_values = defaultdict(list)
    collect_field_values(records, known_values)
    strategies = SchemaStrategies(DOCUMENT, known_values | shared_values)
    for request in generate_requests(build_requests(path, operation, strategies, records)):
        response = await client.request(method, **request)
        try:
            check_response(response, operation)
        except (AssertionError, KeyError, ValidationError) as error:
            yield response.status_code, f"{method} {ascii(request)[:600]}: {error}"
        else:
            yield response.status_code, None


@pytest.mark.parametrize("is_admin", [False, True], ids=["app", "admin"])
async def test_generated_requests_get_declared_responses(
    is_admin, create_staff_client, monkeypatch
):
    monkeypatch.setattr(get_settings(), "address_writes_per_hour", 1_000_000)
    await seed_demo_district()
    shared_values = await fetch_shared_values(await create_staff_client("administrator"))
    failures, write_statuses = [], []

    for method, path, operation in list_operations(is_admin):
        # A new session for each operation: one of them signs out.
        client = await create_staff_client("administrator")
        client.headers["X-Install-Id"] = str(DEMO_INSTALL_ID)
        results = send_generated_requests(client, method, path, operation, shared_values)
        async for status, failure in results:
            failures += [failure] if failure else []
            write_statuses += [status] if "requestBody" in operation else []
            print("STAT", method, path, status)

    assert "\n".join(failures) == ""
    # Requests that validation refuses never reach the services.
    success_share = sum(status < 300 for status in write_statuses) / len(write_statuses)
    assert success_share >= MIN_SUCCESS_SHARE
