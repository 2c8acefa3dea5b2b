import asyncio
import subprocess
import sys
from pathlib import Path

import pytest

import tilia
from tests.support import get_problem

STAFF_PATH = "/api/v1/admin/staff"
PASSWORD = "lindens bloom in June"
CLERK_VALUES = {"name": "Karel Beneš", "email": "karel@office.example", "role": "clerk"}


@pytest.fixture
async def administrator(create_staff_client):
    return await create_staff_client("administrator", password_hash="unused")


async def update_account(administrator, staff_id, **changes):
    account = (await administrator.get(f"{STAFF_PATH}/{staff_id}")).json()
    return await administrator.put(f"{STAFF_PATH}/{staff_id}", json=account | changes)


def run_create_staff(password):
    return subprocess.run(
        [sys.executable, "-m", "tilia", "create-staff", "--name=Eva", "--email=eva@office.example"],
        input=f"{password}\n{password}\n",
        cwd=Path(tilia.__file__).parent.parent,
        capture_output=True,
        text=True,
        # Without a controlling terminal, the password prompt reads standard input.
        start_new_session=True,
    )


async def test_invited_member_sets_a_password_and_signs_in(
    administrator, get_mailed_token, reset_password, sign_in
):
    await administrator.post(STAFF_PATH, json=CLERK_VALUES)

    await reset_password(get_mailed_token(), PASSWORD)

    assert (await sign_in(CLERK_VALUES["email"], PASSWORD)).json()["role"] == "clerk"


async def test_invited_member_cannot_sign_in_without_a_password(administrator, sign_in):
    await administrator.post(STAFF_PATH, json=CLERK_VALUES)

    assert (await sign_in(CLERK_VALUES["email"], PASSWORD)).status_code == 401


async def test_invitation_can_be_sent_again(administrator, smtp_server):
    account = (await administrator.post(STAFF_PATH, json=CLERK_VALUES)).json()

    await administrator.post(f"{STAFF_PATH}/{account['id']}/invitation")

    assert [message["To"] for message in smtp_server.messages] == [CLERK_VALUES["email"]] * 2


async def test_correcting_the_email_revokes_the_invitation(
    administrator, get_mailed_token, reset_password
):
    account = (await administrator.post(STAFF_PATH, json=CLERK_VALUES)).json()

    await update_account(administrator, account["id"], email="benes@office.example")

    assert (await reset_password(get_mailed_token(), PASSWORD)).status_code == 410


async def test_duplicate_email_is_refused_in_any_case(administrator):
    await administrator.post(STAFF_PATH, json=CLERK_VALUES)

    values = CLERK_VALUES | {"email": "KAREL@office.example"}
    response = await administrator.post(STAFF_PATH, json=values)

    assert get_problem(response) == (409, "duplicate_email")


async def test_deactivation_ends_sessions_for_good(administrator, create_staff_client):
    editor = await create_staff_client("editor")

    await update_account(administrator, editor.staff_member.id, isActive=False)
    await update_account(administrator, editor.staff_member.id, isActive=True)

    assert get_problem(await editor.get("/api/v1/admin/news")) == (401, "session_required")


async def test_role_change_applies_to_an_open_session(administrator, create_staff_client):
    editor = await create_staff_client("editor")

    await update_account(administrator, editor.staff_member.id, role="clerk")

    assert get_problem(await editor.get("/api/v1/admin/news")) == (403, "forbidden")


@pytest.mark.parametrize("changes", [{"isActive": False}, {"role": "editor"}])
async def test_last_administrator_keeps_access(administrator, changes):
    response = await update_account(administrator, administrator.staff_member.id, **changes)

    assert get_problem(response) == (409, "last_administrator")


async def test_one_of_two_administrators_who_step_down_at_once_stays(
    administrator, create_staff_client
):
    clients = [administrator, await create_staff_client("administrator", password_hash="unused")]

    responses = await asyncio.gather(
        *(update_account(client, client.staff_member.id, role="editor") for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_create_staff_command_creates_an_administrator(sign_in):
    await asyncio.to_thread(run_create_staff, PASSWORD)

    assert (await sign_in("eva@office.example", PASSWORD)).json()["role"] == "administrator"


async def test_create_staff_command_refuses_a_short_password(database):
    result = await asyncio.to_thread(run_create_staff, "short")

    assert result.returncode == 1
    assert "password: String should have at least 12 characters" in result.stderr
