from tilia.core.errors import ProblemError
from tilia.core.language import Language, LocalizedText

LABELS_BY_TABLE_NAME = {
    "counters": LocalizedText(en="counters", cs="přepážky"),
    "life_situations": LocalizedText(en="guides", cs="životní situace"),
    "notices": LocalizedText(en="notices", cs="dokumenty na úřední desce"),
}
OTHER_LABEL = LocalizedText(en="other records", cs="další záznamy")


class UnknownDepartmentError(ProblemError):
    status = 422
    code = "unknown_department"
    field = "departmentId"
    message = LocalizedText(en="Choose a department from the list.", cs="Vyberte odbor ze seznamu.")


class DepartmentInUseError(ProblemError):
    status = 409
    code = "department_in_use"
    message = LocalizedText(
        en="This department is used by {usage}. Move them to another department first.",
        cs="Tento odbor používají {usage}. Nejdříve je přesuňte pod jiný odbor.",
    )

    def __init__(self, row_counts: dict[str, int]) -> None:
        super().__init__(f"rows refer to the department: {row_counts}")
        self.row_counts = row_counts

    def render_message(self, language: Language) -> str:
        usage = ", ".join(
            f"{LABELS_BY_TABLE_NAME.get(table_name, OTHER_LABEL).render_text(language)} ({count})"
            for table_name, count in self.row_counts.items()
        )
        return self.message.render_text(language, usage=usage)
