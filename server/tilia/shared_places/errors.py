from tilia.core.errors import RateLimitError
from tilia.core.language import LocalizedText


class SharedPlaceLimitError(RateLimitError):
    message = LocalizedText(
        en="You can share {max_count} places a day. Please try again tomorrow.",
        cs="Za den můžete sdílet nejvýše {max_count} míst. Zkuste to prosím zítra.",
    )
