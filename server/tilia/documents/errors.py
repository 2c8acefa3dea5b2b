from tilia.core.errors import ProblemError
from tilia.core.language import LocalizedText


class PdfInvalidError(ProblemError):
    status = 422
    code = "pdf_invalid"
    message = LocalizedText(
        en="The file is not a PDF, or it is damaged.", cs="Soubor není PDF, nebo je poškozený."
    )


class PdfEncryptedError(PdfInvalidError):
    code = "pdf_encrypted"
    message = LocalizedText(
        en="The PDF needs a password. Upload a copy without one.",
        cs="PDF je chráněné heslem. Nahrajte kopii bez hesla.",
    )


class PdfPageCountError(PdfInvalidError):
    code = "pdf_too_many_pages"
    message = LocalizedText(
        en="A PDF can have at most {max_page_count} pages.",
        cs="PDF může mít nejvýše {max_page_count} stran.",
    )


class UnknownDocumentError(ProblemError):
    status = 422
    code = "document_unknown"
    message = LocalizedText(
        en="The uploaded file is no longer stored. Upload it again.",
        cs="Nahraný soubor už není uložený. Nahrajte ho znovu.",
    )
