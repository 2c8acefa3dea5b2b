import sys
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from tilia.core.database import open_transaction, run_with_database
from tilia.core.language import Language
from tilia.staff import service
from tilia.staff.errors import DuplicateEmailError
from tilia.staff.models import StaffRole
from tilia.staff.schemas import NewPassword, StaffMemberWrite

cli = typer.Typer()


async def store_staff_member(values: StaffMemberWrite, password: str) -> None:
    async with open_transaction() as session:
        await service.create_staff_member(session, values, password)


@cli.command("create-staff")
def create_staff(
    name: Annotated[str, typer.Option(prompt=True)],
    email: Annotated[str, typer.Option(prompt=True)],
    role: StaffRole = StaffRole.ADMINISTRATOR,
    language: Language = Language.CS,
) -> None:
    """Create a back-office account. The password is prompted for, never an argument."""
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        values = StaffMemberWrite(name=name, email=email, role=role, language=language)
        TypeAdapter(NewPassword).validate_python(password)
    except ValidationError as error:
        issue = error.errors()[0]
        sys.exit(f"{issue['loc'][0] if issue['loc'] else 'password'}: {issue['msg']}")
    try:
        run_with_database(store_staff_member(values, password))
    except DuplicateEmailError:
        sys.exit(f"An account with email {email} already exists.")
    typer.echo(f"Created the {role} account {values.email}.")
