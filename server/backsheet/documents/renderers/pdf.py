"""Renders an A4 PDF with ReportLab."""

from io import BytesIO
from threading import Lock

from reportlab import platypus, rl_config
from reportlab.pdfgen.canvas import Canvas

from backsheet.documents.layout import styles
from backsheet.documents.layout.elements import Layout, build_paragraphs
from backsheet.documents.renderers.fonts import get_face_name, load_family
from backsheet.documents.renderers.pdf_flowables import convert_element, convert_paragraph

# ASCII85 is encoded in pure Python, and makes each stream a quarter larger.
rl_config.useA85 = 0
# Saving a canvas subsets each font through a read position that all documents share.
FONT_SUBSET_LOCK = Lock()
PAGE_LABEL_BASELINE = styles.HEADER_MARGIN
FOOTER_BOTTOM = PAGE_LABEL_BASELINE + styles.FOOTER.line_height
MAX_FOOTER_HEIGHT = styles.PAGE_HEIGHT / 4


class PageLabelCanvas(Canvas):
    """Prints "Page X of Y". Each page refers to a form, which is drawn once Y is known."""

    def showPage(self) -> None:  # noqa: N802
        self.doForm(f"pageLabel{self.getPageNumber()}")
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(f"pageLabel{page_number}")
            self.setFontSize(styles.FOOTER.font_size)
            self.setFillColor(styles.FOOTER.color)
            self.drawCentredString(
                styles.PAGE_WIDTH / 2, PAGE_LABEL_BASELINE, f"Page {page_number} of {page_count}"
            )
            self.endForm()
        with FONT_SUBSET_LOCK:
            super().save()


def build_page_templates(layout: Layout) -> list[platypus.PageTemplate]:
    """Both templates draw the footer. The first leaves its header area to the letterhead."""
    header = [
        convert_paragraph(item, layout.font) for item in build_paragraphs(styles.RUNNING_HEADER, layout.title)
    ]
    footer = [convert_paragraph(item, layout.font) for item in layout.footer]
    footer_height = sum(item.wrap(styles.CONTENT_WIDTH, styles.PAGE_HEIGHT)[1] for item in footer)
    footer_top = FOOTER_BOTTOM + min(footer_height, MAX_FOOTER_HEIGHT)
    fitted_footer = platypus.KeepInFrame(styles.CONTENT_WIDTH, MAX_FOOTER_HEIGHT, [*footer], mode="shrink")
    body_bottom = max(styles.PAGE_MARGIN, footer_top + styles.FOOTER_CLEARANCE)
    header_top = styles.PAGE_HEIGHT - styles.HEADER_MARGIN
    body_top = styles.PAGE_HEIGHT - styles.PAGE_MARGIN

    def draw_margins(canvas: Canvas, document: platypus.BaseDocTemplate) -> None:
        if canvas.getPageNumber() > 1:
            build_frame(body_top, header_top).addFromList([*header], canvas)
        build_frame(0, footer_top).addFromList([fitted_footer], canvas)

    first_frame, later_frame = build_frame(body_bottom, header_top), build_frame(body_bottom, body_top)
    return [
        platypus.PageTemplate("first", [first_frame], onPageEnd=draw_margins, autoNextPageTemplate="later"),
        platypus.PageTemplate("later", [later_frame], onPageEnd=draw_margins),
    ]


def build_frame(bottom: float, top: float) -> platypus.Frame:
    return platypus.Frame(
        styles.PAGE_MARGIN,
        bottom,
        styles.CONTENT_WIDTH,
        top - bottom,
        leftPadding=0,
        bottomPadding=0,
        rightPadding=0,
        topPadding=0,
        overlapAttachedSpace=0,
    )


def build_letterhead_image(letterhead_image: bytes) -> list[platypus.Flowable]:
    width, height = styles.fit_letterhead(letterhead_image)
    image = platypus.Image(BytesIO(letterhead_image), width, height)
    return [image, platypus.Spacer(0, styles.LETTERHEAD_DETAILS.space_after)]


def render_pdf(layout: Layout, letterhead_image: bytes | None = None) -> bytes:
    load_family(layout.font)
    flowables = build_letterhead_image(letterhead_image) if letterhead_image else []
    for element in layout.elements if letterhead_image else (*layout.letterhead, *layout.elements):
        flowables += convert_element(element, layout.font)

    output = BytesIO()
    document = platypus.BaseDocTemplate(
        output,
        pagesize=(styles.PAGE_WIDTH, styles.PAGE_HEIGHT),
        pageTemplates=build_page_templates(layout),
        initialFontName=get_face_name(layout.font),
        title=layout.title,
        author=layout.author,
        subject="",
        creator="Backsheet",
        lang="en-GB",
    )
    document.build(flowables, canvasmaker=PageLabelCanvas)
    return output.getvalue()
