"""Walks every admin operation of the OpenAPI document."""

import re
from uuid import uuid4

import pytest

from tilia.app import ADMIN_PREFIX, build_openapi_document
from tilia.staff.dependencies import CSRF_HEADER

EDITOR = {"editor"}
CLERK = {"clerk"}
ANY_ROLE = EDITOR | CLERK
ADMINISTRATOR_ONLY = set()

# By first path segment. Administrators may use everything. A new resource needs a line here.
ROLES_BY_RESOURCE = {
    "account": ANY_ROLE,
    "alerts": EDITOR,
    "appointments": CLERK,
    "audit": ADMINISTRATOR_ONLY,
    "base-map": ANY_ROLE,
    "cleaning": EDITOR,
    "closures": CLERK,
    "counters": CLERK,
    "departments": EDITOR,
    "district": ADMINISTRATOR_ONLY,
    "documents": EDITOR,
    "events": EDITOR,
    "feeds": ADMINISTRATOR_ONLY,
    "images": EDITOR,
    "imports": EDITOR,
    "magazine": EDITOR,
    "news": EDITOR,
    "notices": EDITOR,
    "officers": EDITOR,
    "places": EDITOR,
    "reply-templates": ANY_ROLE,
    "reports": ANY_ROLE,
    "residents": ADMINISTRATOR_ONLY,
    "shared-places": EDITOR,
    "situations": EDITOR,
    "staff": ADMINISTRATOR_ONLY,
    "streets": EDITOR,
    "suggestions": CLERK,
    "today": ANY_ROLE,
    "weather": EDITOR,
}
ROLES_BY_OPERATION = {("get", "/departments"): ANY_ROLE, ("get", "/district"): ANY_ROLE}
SIGN_OUT = ("post", "/account/sign-out")


@pytest.fixture(scope="module")
def operations():
    """Each guarded method and path. Sign-out is last, since it ends the walk's session."""
    guarded_operations = [
        (method, path.removeprefix(ADMIN_PREFIX))
        for path, methods in build_openapi_document()["paths"].items()
        if path.startswith(f"{ADMIN_PREFIX}/") and not path.startswith(f"{ADMIN_PREFIX}/auth/")
        for method in methods
    ]
    return sorted(guarded_operations, key=lambda operation: operation == SIGN_OUT)


def get_permitted_roles(method, path):
    roles = ROLES_BY_OPERATION.get((method, path), ROLES_BY_RESOURCE[path.split("/")[1]])
    return roles | {"administrator"}


async def collect_problem_codes(client, operations):
    codes = {}
    for method, path in operations:
        url = ADMIN_PREFIX + re.sub(r"\{\w+\}", str(uuid4()), path)
        response = await client.request(method, url)
        codes[method, path] = response.json()["code"] if response.is_error else None
    return codes


async def test_every_route_needs_a_session(client, operations):
    codes = await collect_problem_codes(client, operations)

    assert codes == dict.fromkeys(operations, "session_required")


@pytest.mark.parametrize("role", ["editor", "clerk", "administrator"])
async def test_role_is_refused_exactly_where_it_has_no_access(
    create_staff_client, operations, role
):
    codes = await collect_problem_codes(await create_staff_client(role), operations)

    refusals = {
        operation: code
        for operation, code in codes.items()
        if code in {"forbidden", "session_required", "csrf_token_invalid", "internal_error"}
    }
    assert refusals == {
        operation: "forbidden"
        for operation in operations
        if role not in get_permitted_roles(*operation)
    }


async def test_every_write_needs_the_csrf_token(create_staff_client, operations):
    administrator = await create_staff_client("administrator")
    del administrator.headers[CSRF_HEADER]
    writes = [(method, path) for method, path in operations if method != "get"]

    codes = await collect_problem_codes(administrator, writes)

    assert codes == dict.fromkeys(writes, "csrf_token_invalid")
