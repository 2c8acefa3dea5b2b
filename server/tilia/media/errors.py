from tilia.core.errors import ProblemError
from tilia.core.language import LocalizedText


class ImageFileTooLargeError(ProblemError):
    status = 413
    code = "image_file_too_large"
    message = LocalizedText(
        en="A photo can be at most {megabytes} MB.", cs="Fotka může mít nejvýše {megabytes} MB."
    )


class ImageResolutionError(ProblemError):
    status = 422
    code = "image_resolution_too_high"
    message = LocalizedText(
        en="A photo can have at most {megapixels} megapixels.",
        cs="Fotka může mít nejvýše {megapixels} megapixelů.",
    )


class ImageFormatError(ProblemError):
    status = 422
    code = "image_format_unsupported"
    message = LocalizedText(
        en="The file is not a JPEG, PNG or WebP image.",
        cs="Soubor není obrázek ve formátu JPEG, PNG ani WebP.",
    )


class ImageDamagedError(ProblemError):
    status = 422
    code = "image_damaged"
    message = LocalizedText(
        en="The photo is damaged or incomplete.", cs="Fotka je poškozená nebo neúplná."
    )
