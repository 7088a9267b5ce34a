"""Groups of document types that the stages treat alike."""

from backsheet.core.enums import DocumentType

CORRESPONDENCE_TYPES = (DocumentType.LETTER, DocumentType.EMAIL)
NOTE_TYPES = (DocumentType.NOTE, DocumentType.ATTENDANCE_NOTE)
