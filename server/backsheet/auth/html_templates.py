"""Fills the templates in the html directory."""

from html import escape
from pathlib import Path
from string import Template

TEMPLATE_DIRECTORY = Path(__file__).parent / "html"


def render_html_template(file_name: str, **values: str) -> str:
    """Substitute each `$name` with the escaped value of that name."""
    template = Template((TEMPLATE_DIRECTORY / file_name).read_text(encoding="utf-8"))
    return template.substitute({name: escape(value) for name, value in values.items()})
