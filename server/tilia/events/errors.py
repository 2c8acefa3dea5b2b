from tilia.core.errors import ProblemError
from tilia.core.language import LocalizedText


class RepeatRangeError(ProblemError):
    status = 422
    code = "repeat_range_invalid"
    field = "repeatUntil"
    message = LocalizedText(
        en="Choose a day between the first event and {week_count} weeks after it.",
        cs="Vyberte den mezi prvním termínem a {week_count} týdny po něm.",
    )
