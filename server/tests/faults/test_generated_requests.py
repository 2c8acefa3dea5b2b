"""Sends generated input to every operation of the OpenAPI document, on the demo district."""

import os
import re
from collections import defaultdict
from statistics import mean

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
METHOD_ORDER = ["get", "put", "patch", "post", "delete"]


def rank_operation(method, path):
    """Creations go first and deletions last, so that the other operations find records."""
    is_creation = method == "post" and "{" not in path
    return -1 if is_creation else METHOD_ORDER.index(method)


def list_operations(is_admin):
    operations = [
        (method, path, operation)
        for path, operations_by_method in DOCUMENT["paths"].items()
        for method, operation in operations_by_method.items()
        if ("admin" in operation.get("tags", [])) == is_admin
    ]
    return sorted(operations, key=lambda entry: rank_operation(*entry[:2]))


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


def get_resource_path(path):
    return re.match(r"/api/v1(/admin)?/[^/]+", path)[0]


async def fetch_records(client, resource_path):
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
        "contact": [f"eva{index}@example.org" for index in range(20)] + ["777 123 456"],
        "email": [f"jan{index}@example.org" for index in range(20)],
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


class RequestFuzzer:
    def __init__(self, shared_values):
        self.shared_values = shared_values
        # No list serves an uploaded document or import file.
        self.created_records = defaultdict(list)
        self.failures = []
        self.write_statuses = []

    async def send_requests(self, client, method, path, operation):
        resource_path = get_resource_path(path)
        created_records = self.created_records[resource_path]
        records = await fetch_records(client, resource_path) or list(created_records)
        known_values = defaultdict(list)
        collect_field_values(records, known_values)
        strategies = SchemaStrategies(DOCUMENT, known_values | self.shared_values)
        for request in generate_requests(build_requests(path, operation, strategies, records)):
            response = await client.request(method, **request)
            if response.status_code == 201:
                created_records.append(response.json())
            if "requestBody" in operation:
                self.write_statuses.append(response.status_code)
            try:
                check_response(response, operation)
            except (AssertionError, KeyError, ValidationError) as error:
                self.failures.append(f"{method} {ascii(request)[:600]}: {error}")


@pytest.mark.parametrize("is_admin", [False, True], ids=["app", "admin"])
async def test_generated_requests_get_declared_responses(
    is_admin, administrator, create_staff_client, monkeypatch
):
    monkeypatch.setattr(get_settings(), "address_writes_per_hour", 1_000_000)
    await seed_demo_district()
    fuzzer = RequestFuzzer(await fetch_shared_values(administrator))

    for method, path, operation in list_operations(is_admin):
        # A new session for each operation: one of them signs out.
        client = await create_staff_client("administrator")
        client.headers["X-Install-Id"] = str(DEMO_INSTALL_ID)
        await fuzzer.send_requests(client, method, path, operation)

    assert "\n".join(fuzzer.failures) == ""
    # Requests that validation refuses never reach the services.
    assert mean(status < 300 for status in fuzzer.write_statuses) >= MIN_SUCCESS_SHARE
