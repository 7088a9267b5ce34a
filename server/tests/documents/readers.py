"""Reads rendered files as a recipient's software would."""

import sys
from io import BytesIO
from xml.etree import ElementTree
from zipfile import ZipFile

from pypdf import PdfReader

WORD_NAMESPACE = "{http://schemas.openxmlformats.org/wordprocessingml/2006/main}"


def collapse_whitespace(text):
    return " ".join(text.split())


def read_pdf_pages(content):
    return [collapse_whitespace(page.extract_text()) for page in PdfReader(BytesIO(content)).pages]


def read_pdf_text(content):
    return " ".join(read_pdf_pages(content))


def parse_docx_parts(content):
    with ZipFile(BytesIO(content)) as archive:
        return {
            name: ElementTree.fromstring(archive.read(name))
            for name in archive.namelist()
            if name.endswith(".xml")
        }


def read_docx_text(content, part_prefix="word/"):
    text_tags = {f"{WORD_NAMESPACE}{name}" for name in ("p", "t", "br")}
    parts = [part for name, part in parse_docx_parts(content).items() if name.startswith(part_prefix)]
    return collapse_whitespace(
        "".join(node.text or " " for part in parts for node in part.iter() if node.tag in text_tags)
    )


TEXT_READERS = {"pdf": read_pdf_text, "docx": read_docx_text}

# The end-to-end tests pipe a file to this module, and pass its format as the argument.
if __name__ == "__main__":
    print(TEXT_READERS[sys.argv[1]](sys.stdin.buffer.read()))
