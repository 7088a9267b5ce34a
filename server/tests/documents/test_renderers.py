from concurrent.futures import ThreadPoolExecutor
from html import escape
from io import BytesIO

import docx
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pypdf import PdfReader

from backsheet.core.enums import DocumentType
from backsheet.documents.blocks import Block, BlockType, Recipient
from backsheet.documents.layout.document import build_message_layout, build_page_layout
from backsheet.documents.renderers.email_parts import render_html
from backsheet.documents.renderers.pdf import render_pdf
from backsheet.documents.renderers.word import render_docx
from backsheet.documents.style import Font, StyleRules
from tests.documents.readers import TEXT_READERS, WORD_NAMESPACE, parse_docx_parts, read_pdf_pages
from tests.documents.samples import (
    MATTER,
    build_fixed_line,
    build_letterhead_image,
    build_paragraph_blocks,
    build_sample_snapshot,
)

RENDERERS = {"pdf": render_pdf, "docx": render_docx}
MARKUP = '<b>&amp; <img src="x"/> {nb}'


def render_and_read(snapshot, file_format):
    return TEXT_READERS[file_format](RENDERERS[file_format](build_page_layout(snapshot)))


def build_text_snapshot(text, **fields):
    return build_sample_snapshot(blocks=[Block(type=BlockType.PARAGRAPH, text=text)], **fields)


def build_uniform_snapshot(document_type, text):
    """Return a snapshot that has `text` in every text field."""
    recipient = Recipient(name=text, firm=text, address=text)
    practice_fields = [
        "chambers_name",
        "address",
        "dx",
        "phone",
        "vat_number",
        "bank_details",
        "fee_note_legend",
    ]
    fact_fields = ["counsel_name", "addressee_reference", "fee_note_number"]
    return build_sample_snapshot(
        document_type,
        practice=dict.fromkeys(practice_fields, text),
        matter=dict.fromkeys(MATTER, text),
        facts=dict.fromkeys(fact_fields, text) | {"addressee": recipient, "footer_text": text[:10]},
        fee_lines=[build_fixed_line(description=text, payee=f"{text}.", reference=text)],
        blocks=[Block(type=block_type, text=text, label=text) for block_type in BlockType],
        **dict.fromkeys(["title", "subject", "salutation", "closing", "customer_vat_number"], text),
        markings=[text],
        enclosures=[text],
        recipients=[recipient],
        copy_recipients=[recipient],
    )


def build_long_fee_note(footer_text="Payment within 30 days"):
    fee_lines = [build_fixed_line(description=f"Refresher {index}") for index in range(60)]
    return build_page_layout(
        build_sample_snapshot(DocumentType.FEE_NOTE, facts={"footer_text": footer_text}, fee_lines=fee_lines)
    )


def test_every_pdf_page_has_the_footer_and_its_page_number():
    pages = read_pdf_pages(render_pdf(build_long_fee_note()))

    assert len(pages) == 3
    for page_number, text in enumerate(pages, 1):
        assert text.endswith(f"Payment within 30 days Page {page_number} of 3")


def test_every_word_footer_has_the_footer_text_and_page_fields():
    (section,) = docx.Document(BytesIO(render_docx(build_long_fee_note("Hanlon & Devane <Fees>")))).sections

    for footer in (section.first_page_footer, section.footer):
        assert footer.paragraphs[0].text == "Hanlon & Devane <Fees>"
        assert footer.part.element.xpath("//w:fldSimple/@w:instr") == ["PAGE", "NUMPAGES"]


def test_the_fee_table_repeats_its_heading_on_each_pdf_page():
    pages = read_pdf_pages(render_pdf(build_long_fee_note()))

    assert [text.count("Description VAT Amount") for text in pages] == [1, 1, 1]


def test_both_formats_are_a4():
    layout = build_page_layout(build_sample_snapshot())

    media_box = PdfReader(BytesIO(render_pdf(layout))).pages[0].mediabox
    section = docx.Document(BytesIO(render_docx(layout))).sections[0]

    assert (round(media_box.width), round(media_box.height)) == (595, 842)
    assert (round(section.page_width.mm), round(section.page_height.mm)) == (210, 297)


def test_word_numbers_paragraphs_through_a_linked_style():
    block = Block(type=BlockType.NUMBERED_PARAGRAPH, text="The claim is in time.", level=1)
    content = render_docx(build_page_layout(build_sample_snapshot(DocumentType.BRIEF, blocks=[block])))

    (paragraph,) = [item for item in docx.Document(BytesIO(content)).paragraphs if item.text == block.text]
    level = parse_docx_parts(content)["word/numbering.xml"].find(f".//*[@{WORD_NAMESPACE}ilvl='1']")

    assert paragraph.style.element.pPr.numPr.ilvl.val == 1
    assert level.find(f"{WORD_NAMESPACE}pStyle").get(f"{WORD_NAMESPACE}val") == paragraph.style.style_id


@pytest.mark.parametrize("letterhead_image", [None, build_letterhead_image()], ids=["typeset", "image"])
def test_a_word_file_defines_every_style_that_it_uses(letterhead_image):
    parts = parse_docx_parts(render_docx(build_long_fee_note(), letterhead_image)).values()

    def collect_values(tag, attribute):
        return {
            node.get(WORD_NAMESPACE + attribute) for part in parts for node in part.iter(WORD_NAMESPACE + tag)
        }

    assert collect_values("pStyle", "val") <= collect_values("style", "styleId")


def test_a_word_file_names_counsel_as_its_author():
    content = render_docx(build_page_layout(build_sample_snapshot()))

    assert docx.Document(BytesIO(content)).core_properties.author == "Aoife Brennan BL"


def test_a_letterhead_image_replaces_the_typeset_one_on_the_first_pdf_page():
    layout = build_page_layout(build_sample_snapshot(blocks=build_paragraph_blocks(14)))

    content = render_pdf(layout, build_letterhead_image())

    assert [len(page.images) for page in PdfReader(BytesIO(content)).pages] == [1, 0]
    assert "DX 810123" not in read_pdf_pages(content)[0]


def test_a_letterhead_image_is_in_the_first_page_header_of_a_word_file():
    content = render_docx(build_page_layout(build_sample_snapshot()), build_letterhead_image())

    header = docx.Document(BytesIO(content)).sections[0].first_page_header

    assert len(header.part.element.xpath("//w:drawing")) == 1


@pytest.mark.parametrize("font", Font)
def test_every_font_prints_currency_signs_and_accented_names(font):
    text = "€1,250.00 £5 Ní Dhúill Glyndŵr Łukasik ✓ ₹"
    snapshot = build_text_snapshot(text, facts={"style_rules": StyleRules(font=font)})

    assert text in render_and_read(snapshot, "pdf")


@pytest.mark.parametrize(("character", "expected"), [("王", "[U+738B]"), ("ع", "[U+0639]")])
def test_a_character_that_the_pdf_cannot_set_is_shown_as_its_code_point(character, expected):
    assert f"Mr {expected} attended" in render_and_read(
        build_text_snapshot(f"Mr {character} attended"), "pdf"
    )


@pytest.mark.parametrize("file_format", RENDERERS)
def test_invisible_characters_from_pasted_text_are_not_printed(file_format):
    snapshot = build_text_snapshot("Ring \u202a01\u200b555\u202c about dis\u00adcovery\ufeff\x07 to\u200fday")

    assert "Ring 01555 about discovery today" in render_and_read(snapshot, file_format)


@pytest.mark.parametrize("file_format", RENDERERS)
@pytest.mark.parametrize("document_type", DocumentType)
def test_markup_in_any_field_stays_text_in_a_file(document_type, file_format):
    snapshot = build_uniform_snapshot(document_type, MARKUP)
    expected_count = sum(item.text.count(MARKUP) for item in build_page_layout(snapshot).iterate_paragraphs())

    text = render_and_read(snapshot, file_format)

    assert text.lower().count(MARKUP) >= expected_count > 0


@pytest.mark.parametrize("document_type", DocumentType)
def test_markup_in_any_field_stays_text_in_an_html_email(document_type):
    html = render_html(build_message_layout(build_uniform_snapshot(document_type, MARKUP)))

    assert "<img" not in html
    assert escape(MARKUP) in html


@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\x0b", "\u2028"])
def test_a_line_break_stays_a_line_break(line_break):
    layout = build_page_layout(build_text_snapshot(f"First line{line_break}Second line"))

    pdf_text = PdfReader(BytesIO(render_pdf(layout))).pages[0].extract_text()
    word_texts = [paragraph.text for paragraph in docx.Document(BytesIO(render_docx(layout))).paragraphs]

    assert "First line\nSecond line" in pdf_text
    assert "First line\nSecond line" in word_texts


@settings(max_examples=30)
@given(st.sampled_from(DocumentType), st.text(max_size=60))
def test_any_text_renders_in_both_formats(document_type, text):
    snapshot = build_uniform_snapshot(document_type, text)

    for file_format in RENDERERS:
        assert "Page 1 of" in render_and_read(snapshot, file_format)


@pytest.mark.parametrize(
    "text", ["x\n" * 149, "W" * 299, "王" * 299], ids=["lines", "one word", "code points"]
)
@pytest.mark.parametrize("document_type", DocumentType)
def test_fields_that_are_taller_or_wider_than_a_page_render(document_type, text):
    assert "Page 1 of" in render_and_read(build_uniform_snapshot(document_type, text), "pdf")


def test_a_fee_line_that_is_taller_than_a_page_is_printed_in_full():
    snapshot = build_sample_snapshot(
        DocumentType.FEE_NOTE, fee_lines=[build_fixed_line(description="item " * 3000)]
    )

    assert render_and_read(snapshot, "pdf").count("item") == 3000


def test_a_paragraph_that_is_longer_than_a_page_starts_under_its_subject_line():
    layout = build_page_layout(build_text_snapshot("item " * 3000, subject="Discovery"))

    assert "Re: Discovery item item" in read_pdf_pages(render_pdf(layout))[0]


def test_concurrent_renders_each_hold_their_own_text():
    texts = [f"Client {index} {letter}" for index, letter in enumerate("ÁÉÍÓÚŁŵÇ" * 2)]

    with ThreadPoolExecutor(8) as executor:
        results = list(executor.map(lambda text: render_and_read(build_text_snapshot(text), "pdf"), texts))

    assert all(text in result for text, result in zip(texts, results, strict=True))
