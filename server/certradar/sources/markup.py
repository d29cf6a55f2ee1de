"""Reading of the HTML tables that RRA uses for its pages and its Excel export."""

from lxml import etree

_TEXT_AND_LINE_BREAKS = etree.XPath(".//text() | .//br", smart_strings=False)


def get_element_text(element: etree._Element) -> str:
    """Return all text inside `element`, with a line break for each <br>."""
    if len(element) == 0:
        return element.text or ""
    nodes = _TEXT_AND_LINE_BREAKS(element)
    return "".join(node if isinstance(node, str) else "\n" for node in nodes)
