"""Sends generated input to every operation of the OpenAPI document, on the demo district."""

import json
import os
import re
from urllib.parse import quote

import httpx2
import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from jsonschema import Draft202012Validator

from dev.demo.district import DEMO_INSTALL_ID
from dev.demo.seed import seed_demo_district
from tests.faults.schema_strategies import SchemaStrategies
from tilia.app import build_openapi_document
from tilia.core.settings import get_settings

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 12))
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


def encode_text(value):
    return quote(str(value), safe="", errors="surrogatepass")


def encode_form_part(value):
    if isinstance(value, bytes):
        return ("file.bin", value)
    return (None, str(value).encode(errors="surrogatepass"))


def draw_request(data, path, operation, strategies):
    query_parts, request = [], {}
    for parameter in operation.get("parameters", []):
        name, location = parameter["name"], parameter["in"]
        values = strategies.build_strategy(parameter["schema"])
        if location == "path":
            value = data.draw(st.sampled_from(strategies.known_ids) | values)
            path = path.replace(f"{{{name}}}", encode_text(value).strip(".") or "-")
        elif location == "query" and (parameter["required"] or data.draw(st.booleans())):
            query_parts.append(f"{name}={encode_text(data.draw(values))}")
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        if media_type == "application/json":
            body = data.draw(strategies.build_strategy(content["schema"]))
            request = {"content": json.dumps(body), "headers": {"Content-Type": media_type}}
        else:
            schema = strategies.resolve_schema(content["schema"])
            fields = data.draw(strategies.build_object_strategy(schema))
            request["files"] = [
                (name, encode_form_part(value))
                for name, values in fields.items()
                for value in (values if isinstance(values, list) else [values])
            ]
    return {"url": f"{path}?{'&'.join(query_parts)}", **request}


def check_response(response, operation):
    status = response.status_code
    assert status < 500, response.text
    declaration = operation["responses"]["4XX" if status >= 400 else str(status)]
    if "json" in response.headers.get("Content-Type", "") and status != 204:
        [content] = declaration["content"].values()
        schema = {**content["schema"], "components": DOCUMENT["components"]}
        Draft202012Validator(schema).validate(response.json())


async def find_known_ids(client, path):
    """Return IDs from the list that `path` belongs to, and ones that bodies refer to."""
    list_path = re.match(r"/api/v1(/admin)?/[^/]+", path)[0]
    known_ids = []
    for url in (list_path, "/api/v1/counters", "/api/v1/departments"):
        response = await client.get(url)
        known_ids += re.findall(r'"id":"([^"]+)"', response.text)[:3]
    return known_ids


async def find_failure(client, method, path, operation):
    strategies = SchemaStrategies(DOCUMENT, await find_known_ids(client, path))
    requests = []

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(st.data())
    def collect_request(data):
        requests.append(draw_request(data, path, operation, strategies))

    collect_request()
    for request in requests:
        try:
            check_response(await client.request(method, **request), operation)
        except (AssertionError, KeyError, httpx2.HTTPError) as error:
            return f"{method} {ascii(request)[:600]}: {error}"
    return None


@pytest.mark.parametrize("is_admin", [False, True], ids=["app", "admin"])
async def test_generated_requests_get_declared_responses(
    is_admin, create_staff_client, monkeypatch
):
    monkeypatch.setattr(get_settings(), "address_writes_per_hour", 1_000_000)
    await seed_demo_district()
    failures = []

    for method, path, operation in list_operations(is_admin):
        # A new session for each operation: one of them signs out.
        client = await create_staff_client("administrator")
        client.headers["X-Install-Id"] = str(DEMO_INSTALL_ID)
        failures.append(await find_failure(client, method, path, operation))

    assert "\n".join(filter(None, failures)) == ""
