from tilia.core.errors import ProblemError
from tilia.core.language import LocalizedText


class DuplicateIssueError(ProblemError):
    status = 409
    code = "magazine_issue_exists"
    field = "number"
    message = LocalizedText(
        en="Issue {number}/{year} already exists.", cs="Číslo {number}/{year} už existuje."
    )
