"""The HTML subset that the app renders."""

import nh3

ALLOWED_TAGS = {
    *("p", "br", "hr", "div", "blockquote", "h2", "h3", "h4", "ul", "ol", "li"),
    *("a", "b", "strong", "i", "em", "u", "s", "sub", "sup", "img", "figure", "figcaption"),
    *("table", "thead", "tbody", "tr", "th", "td"),
}

CLEANER = nh3.Cleaner(
    tags=ALLOWED_TAGS,
    attributes={"a": {"href"}, "img": {"src", "alt"}},
    url_schemes={"http", "https", "mailto", "tel"},
    link_rel=None,
)


def sanitize_html(html: str) -> str:
    return CLEANER.clean(html)
