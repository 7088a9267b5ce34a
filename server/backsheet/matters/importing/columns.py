"""Recognises a table's columns by their headings."""

import re
from collections.abc import Sequence
from enum import StrEnum, auto

from backsheet.core.text import fold_text


class ImportField(StrEnum):
    TITLE = auto()
    CLIENT_NAME = auto()
    CLIENT_EMAIL = auto()
    CLIENT_ADDRESS = auto()
    REFERENCE = auto()
    SOLICITOR_REFERENCE = auto()
    SOLICITOR_NAME = auto()
    SOLICITOR_FIRM = auto()
    SOLICITOR_EMAIL = auto()
    SOLICITOR_ADDRESS = auto()
    COURT = auto()
    RECORD_NUMBER = auto()
    FOLDER_PATH = auto()
    STATUS = auto()


# When two columns have headings of one field, the heading that is listed first wins.
FIELD_HEADINGS = {
    ImportField.TITLE: "matter title, case title, matter name, case name, matter, case, title, "
    "title of proceedings, proceedings, parties, name, matter description, description",
    ImportField.CLIENT_NAME: "client name, client, clients, lay client, name of client, acting for",
    ImportField.CLIENT_EMAIL: "client email",
    ImportField.CLIENT_ADDRESS: "client address",
    ImportField.REFERENCE: "our ref, my ref, counsel ref, matter ref, ref, case ref, file ref, "
    "matter no, file no, matter id, matter code",
    ImportField.SOLICITOR_REFERENCE: "solicitor ref, their ref, firm ref, your ref",
    ImportField.SOLICITOR_NAME: "solicitor name, solicitor, instructed by, solicitor contact, fee earner",
    ImportField.SOLICITOR_FIRM: "solicitor firm, firm, firm name, law firm",
    ImportField.SOLICITOR_EMAIL: "solicitor email, firm email",
    ImportField.SOLICITOR_ADDRESS: "solicitor address, firm address",
    ImportField.COURT: "court, court name, tribunal, venue",
    ImportField.RECORD_NUMBER: "record no, court record no, case no, claim no, icos no, court no, court ref",
    ImportField.FOLDER_PATH: "folder path, folder",
    ImportField.STATUS: "matter status, case status, status",
}

# Applied in order, to a heading that has only lower-case letters and digits.
HEADING_REPLACEMENTS = [
    (r"number|num$", "no"),
    (r"ref(erence)?(no)?", "ref"),
    (r"instructing|postal", ""),
    (r"^(solicitor|solr|sol)s?", "solicitor"),
    (r"^(client|counsel|firm)s(?=.)", r"\1"),
    (r"emailaddress", "email"),
]

# These headings name nobody. They are the client's if they directly follow the client's column or
# if no column names a solicitor, and otherwise the solicitor's.
CLIENT_DETAIL_FIELDS = {"email": ImportField.CLIENT_EMAIL, "address": ImportField.CLIENT_ADDRESS}
SOLICITOR_DETAIL_FIELDS = {"email": ImportField.SOLICITOR_EMAIL, "address": ImportField.SOLICITOR_ADDRESS}
CLIENT_FIELDS = (ImportField.CLIENT_NAME, *CLIENT_DETAIL_FIELDS.values())

MAX_HEADING_LENGTH = 60


def normalize_heading(heading: str) -> str:
    """Return one key for every spelling: "Solicitor’s Ref. #" and "solicitorReference" are equal."""
    key = fold_text(heading[:MAX_HEADING_LENGTH]).replace("#", "no")
    key = re.sub(r"\(.*\)|[^a-z0-9]", "", key)
    for pattern, replacement in HEADING_REPLACEMENTS:
        key = re.sub(pattern, replacement, key)
    return key


FIELDS_BY_HEADING = {
    normalize_heading(heading): field
    for field, headings in FIELD_HEADINGS.items()
    for heading in headings.split(", ")
}


def map_columns(headings: Sequence[str]) -> dict[ImportField, int]:
    """Return the column index of each field that `headings` names."""
    keys = [normalize_heading(heading) for heading in headings]
    column_indexes: dict[ImportField, int] = {}
    for key, field in FIELDS_BY_HEADING.items():
        if key in keys:
            column_indexes.setdefault(field, keys.index(key))

    has_solicitor = bool(column_indexes.keys() & {ImportField.SOLICITOR_NAME, ImportField.SOLICITOR_FIRM})
    for index, key in enumerate(keys):
        if key in CLIENT_DETAIL_FIELDS:
            follows_client = any(column_indexes.get(field) == index - 1 for field in CLIENT_FIELDS)
            fields = SOLICITOR_DETAIL_FIELDS if has_solicitor and not follows_client else CLIENT_DETAIL_FIELDS
            column_indexes.setdefault(fields[key], index)
    return column_indexes
