from datetime import timedelta

import pytest
from sqlalchemy import text

from tilia.core.jobs import Job, run_job

CONTACT = "eva@example.org"
SUGGESTION = {"text": "Add tram times", "email": CONTACT}


async def raise_error_with_contact(*_arguments):
    raise ValueError(f"cannot store {CONTACT}")


async def fail_statement_with_contact(session, *_arguments):
    await session.execute(text("SELECT CAST(:contact AS integer)"), {"contact": CONTACT})


async def test_request_log_has_no_personal_data(client, capsys):
    await client.post("/api/v1/suggestions", json=SUGGESTION)

    log = capsys.readouterr().out
    assert '"route": "create_suggestion"' in log
    assert not any(value in log for value in (CONTACT, "tram", client.headers["X-Install-Id"]))


@pytest.mark.parametrize(
    ("failing_function", "expected_type"),
    [(raise_error_with_contact, "ValueError"), (fail_statement_with_contact, "DataError")],
)
async def test_crashed_request_logs_the_error_type_but_not_its_message(
    client, capsys, caplog, monkeypatch, failing_function, expected_type
):
    monkeypatch.setattr("tilia.suggestions.service.create_suggestion", failing_function)

    response = await client.post("/api/v1/suggestions", json=SUGGESTION)

    log = "".join(capsys.readouterr()) + caplog.text
    assert f'"error_type": "{expected_type}"' in log
    assert CONTACT not in log + response.text


async def test_failed_job_logs_the_error_type_but_not_its_message(database, capsys, caplog):
    await run_job(Job(raise_error_with_contact, timedelta(hours=1)))

    log = "".join(capsys.readouterr()) + caplog.text
    assert '"error_type": "ValueError"' in log
    assert CONTACT not in log
