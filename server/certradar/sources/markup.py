"""Text of the HTML that RRA uses for its pages and its Excel export."""

from lxml import etree


def get_element_text(element: etree._Element) -> str:
    """Return all text inside `element`, with a line break for each <br>."""
    text = element.text or ""
    for child in element:
        if child.tag == "br":
            text += "\n"
        # The tag of a comment is not a string.
        elif isinstance(child.tag, str):
            text += get_element_text(child)
        text += child.tail or ""
    return text
