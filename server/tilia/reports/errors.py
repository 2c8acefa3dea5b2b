from tilia.core.errors import ProblemError, RateLimitError
from tilia.core.language import LocalizedText


class ReportLimitError(RateLimitError):
    code = "report_limit_reached"
    message = LocalizedText(
        en="You can send at most {max_count} reports a day.",
        cs="Za den můžete odeslat nejvýše {max_count} hlášení.",
    )


class ReportLocationError(ProblemError):
    status = 422
    code = "location_missing"
    field = "address"
    message = LocalizedText(
        en="Say where it is: choose a position or type an address.",
        cs="Uveďte, kde závada je: vyberte polohu nebo napište adresu.",
    )


class TooManyPhotosError(ProblemError):
    status = 422
    code = "too_many_photos"
    field = "photos"
    message = LocalizedText(
        en="A report can have at most {max_count} photos.",
        cs="K hlášení lze přiložit nejvýše {max_count} fotky.",
    )


class StatusTransitionError(ProblemError):
    status = 409
    code = "invalid_status_transition"
    message = LocalizedText(
        en="Report {number} cannot move to that status. Someone may have changed it meanwhile.",
        cs="Hlášení {number} nelze převést do tohoto stavu. Možná ho mezitím někdo změnil.",
    )


class ReportMergedError(ProblemError):
    status = 409
    code = "report_merged"
    message = LocalizedText(
        en="Report {number} is merged into another report. Work with the original.",
        cs="Hlášení {number} je sloučeno s jiným. Pracujte s původním hlášením.",
    )


class ReportMergeError(ProblemError):
    status = 409
    code = "merge_not_possible"
    message = LocalizedText(
        en="Only an open report can be merged, and only into another one that is not rejected.",
        cs="Sloučit lze jen otevřené hlášení, a to s jiným, které nebylo zamítnuto.",
    )
