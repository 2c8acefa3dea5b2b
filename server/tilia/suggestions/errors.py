from tilia.core.errors import RateLimitError
from tilia.core.language import LocalizedText


class SuggestionLimitError(RateLimitError):
    code = "suggestion_limit_reached"
    message = LocalizedText(
        en="You can send {max_count} suggestions a day. Please send this one tomorrow.",
        cs="Denně lze poslat {max_count} námětů. Tento prosím pošlete zítra.",
    )
