"""RSS 2.0, RSS 1.0 and Atom."""

import html
from xml.etree.ElementTree import Element, ParseError, tostring

import nh3
from defusedxml import DefusedXmlException
from defusedxml.ElementTree import fromstring

from tilia.core.language import LocalizedText
from tilia.imports.errors import UnusableFileError
from tilia.imports.readers.table import Row, Table, check_row_count, clean_cell

COLUMNS = ["guid", "title", "description", "link", "pubDate", "image"]
NAMESPACES = {
    "atom": "http://www.w3.org/2005/Atom",
    "content": "http://purl.org/rss/1.0/modules/content/",
    "dc": "http://purl.org/dc/elements/1.1/",
    "rss1": "http://purl.org/rss/1.0/",
}
# `wh_image` is from Vismo, the content management system of many Czech municipalities.
IMAGE_TAGS = {"thumbnail", "wh_image"}
MEDIA_TAGS = {"enclosure", "content", "link"}

MALFORMED_XML = LocalizedText(
    en="The file is not valid XML; it may be incomplete ({cause}).",
    cs="Soubor není platné XML, možná je neúplný ({cause}).",
)
ENTITIES_FORBIDDEN = LocalizedText(
    en="The file declares XML entities, which are not accepted.",
    cs="Soubor deklaruje entity XML, které nejsou povoleny.",
)
NOT_A_FEED = LocalizedText(
    en="The file is not an RSS or Atom feed.", cs="Soubor není kanál RSS ani Atom."
)


def get_local_name(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def find_element(item: Element, *paths: str) -> Element | None:
    """Return the first of `paths` that has content."""
    elements = (element for path in paths for element in item.findall(path, NAMESPACES))
    return next((element for element in elements if get_text(element)), None)


def get_text(element: Element | None) -> str:
    return "" if element is None else clean_cell("".join(element.itertext()))


def get_html(element: Element | None) -> str:
    if element is None:
        return ""
    if len(element):
        for child in element.iter():
            child.tag = get_local_name(child)
        children = "".join(tostring(child, encoding="unicode") for child in element)
        return html.escape(element.text or "") + children
    is_atom = element.tag.startswith(f"{{{NAMESPACES['atom']}}}")
    is_plain_text = is_atom and element.get("type", "text") == "text"
    return html.escape(get_text(element)) if is_plain_text else get_text(element)


def get_title(item: Element) -> str:
    element = find_element(item, "title", "rss1:title", "atom:title")
    title = get_text(element)
    if element is not None and element.get("type") == "html":
        title = nh3.clean(title, tags=set())
    return " ".join(html.unescape(title).split())


def get_link(item: Element) -> str:
    atom_links = [
        link.get("href", "")
        for link in item.findall("atom:link", NAMESPACES)
        if link.get("rel", "alternate") == "alternate"
    ]
    return get_text(find_element(item, "link", "rss1:link")) or next(iter(atom_links), "")


def get_image_url(item: Element) -> str:
    for element in item.iter():
        name = get_local_name(element)
        media_type = element.get("type") or element.get("medium") or ""
        if name in IMAGE_TAGS or (name in MEDIA_TAGS and media_type.startswith("image")):
            return element.get("url") or element.get("href") or element.get("src") or ""
    return ""


def build_row(number: int, item: Element) -> Row:
    body_paths = ("content:encoded", "atom:content", "description", "rss1:description")
    date_paths = ("pubDate", "atom:published", "dc:date", "atom:updated")
    cells = {
        "guid": get_text(find_element(item, "guid", "atom:id")) or get_link(item),
        "title": get_title(item),
        "link": get_link(item),
        "pubDate": get_text(find_element(item, *date_paths)),
        "image": get_image_url(item),
        "description": get_html(find_element(item, *body_paths, "atom:summary")),
    }
    return Row(number, {column: text for column, text in cells.items() if text})


def read_news_feed(content: bytes) -> Table:
    try:
        root = fromstring(content.lstrip())
        if get_local_name(root) not in {"rss", "feed", "RDF"}:
            raise UnusableFileError(NOT_A_FEED)
        item_paths = ("channel/item", "rss1:item", "atom:entry")
        items = [item for path in item_paths for item in root.findall(path, NAMESPACES)]
        check_row_count(len(items))
        return Table(COLUMNS, [build_row(*item) for item in enumerate(items, 1)])
    except DefusedXmlException as error:
        raise UnusableFileError(ENTITIES_FORBIDDEN) from error
    # An unknown `encoding` raises LookupError, and a multi-byte one ValueError.
    except (ParseError, LookupError, ValueError, RecursionError) as error:
        raise UnusableFileError(MALFORMED_XML, cause=error) from error
