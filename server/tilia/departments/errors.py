from tilia.core.errors import ProblemError
from tilia.core.language import LocalizedText


class UnknownDepartmentError(ProblemError):
    status = 422
    code = "unknown_department"
    field = "departmentId"
    message = LocalizedText(en="Choose a department from the list.", cs="Vyberte odbor ze seznamu.")
