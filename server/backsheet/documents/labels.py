"""Standard wording that documents print."""

from backsheet.core.enums import DocumentType

DOCUMENT_TYPE_LABELS = {
    DocumentType.FEE_NOTE: "Fee Note",
    DocumentType.ATTENDANCE_NOTE: "Attendance Note",
    DocumentType.LETTER: "Letter",
    DocumentType.BRIEF: "Brief",
    DocumentType.EMAIL: "Email",
    DocumentType.NOTE: "Note",
}

UK_VAT_LEGEND = "This is not a VAT invoice until receipted."
