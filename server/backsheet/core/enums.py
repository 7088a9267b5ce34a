"""Closed value sets shared by the database, the API and the pipeline."""

from enum import StrEnum, auto


class Jurisdiction(StrEnum):
    IRELAND = auto()
    ENGLAND_WALES = auto()
    NORTHERN_IRELAND = auto()


class Currency(StrEnum):
    EUR = "EUR"
    GBP = "GBP"


class SubscriptionStatus(StrEnum):
    TRIALING = auto()
    ACTIVE = auto()
    PAST_DUE = auto()
    EXPIRED = auto()
    CANCELLED = auto()


class Role(StrEnum):
    OWNER = auto()
    CLERK = auto()
    VIEWER = auto()


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class MatterStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class ContactRole(StrEnum):
    SOLICITOR = auto()
    CLIENT = auto()
    OPPOSING_SOLICITOR = auto()
    OPPOSING_COUNSEL = auto()
    EXPERT = auto()
    OTHER = auto()


class CaptureKind(StrEnum):
    AUDIO = auto()
    PHOTO = auto()
    TEXT = auto()


class UploadState(StrEnum):
    QUEUED = auto()
    UPLOADED = auto()
    FAILED = auto()


class DocumentType(StrEnum):
    FEE_NOTE = auto()
    ATTENDANCE_NOTE = auto()
    LETTER = auto()
    BRIEF = auto()
    EMAIL = auto()
    NOTE = auto()


class DraftStatus(StrEnum):
    PROCESSING = auto()
    READY = auto()
    SENT = auto()
    FAILED = auto()
    ARCHIVED = auto()


class DispatchChannel(StrEnum):
    EMAIL = auto()
    PDF = auto()
    DOCX = auto()


class DispatchStatus(StrEnum):
    PENDING = auto()
    SENDING = auto()
    SENT = auto()
    FAILED = auto()
    UNCONFIRMED = auto()
