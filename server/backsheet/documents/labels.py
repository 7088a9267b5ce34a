"""The printed name of each document type."""

from backsheet.core.enums import DocumentType

DOCUMENT_TYPE_LABELS = {
    DocumentType.FEE_NOTE: "Fee Note",
    DocumentType.ATTENDANCE_NOTE: "Attendance Note",
    DocumentType.LETTER: "Letter",
    DocumentType.BRIEF: "Brief",
    DocumentType.EMAIL: "Email",
    DocumentType.NOTE: "Note",
}
