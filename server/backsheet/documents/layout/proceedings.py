"""The title of proceedings. It prints only the court, number and parties that the matter records."""

import re

from backsheet.core.enums import Jurisdiction
from backsheet.documents.layout import styles
from backsheet.documents.layout.elements import Paragraph, build_paragraphs
from backsheet.documents.snapshot import MatterFacts

RECORD_NUMBER_LABELS = {
    Jurisdiction.IRELAND: "Record no",
    Jurisdiction.ENGLAND_WALES: "Case no",
    Jurisdiction.NORTHERN_IRELAND: "ICOS no",
}
VERSUS_PATTERN = re.compile(r"\s(?:v\.?|vs\.?|-v-|versus)\s")
MATTER_OF_PATTERN = re.compile(r"(?:in the matter of|in re|re):?\s+(.+)", re.IGNORECASE | re.DOTALL)
PROSECUTOR_PATTERN = re.compile(
    r"(?:the )?(?:R\.?|Rex|Regina|King|Queen|D\.?P\.?P\.?|PPS|CPS|Director of Public Prosecutions|People)"
    r"(?: \(.*\))?",
    re.IGNORECASE,
)
JUDICIAL_REVIEW_PATTERN = re.compile(r"(?<![A-Za-z])J\.?R(?![A-Za-z])|(?i:judicial review)")
# In these the order of the names does not show who appeals, applies or responds.
UNKNOWN_ROLE_COURT_PATTERN = re.compile(
    r"appeal|supreme|family|tribunal|commission|labour|protection", re.IGNORECASE
)
UNKNOWN_ROLE_PARTY_PATTERN = re.compile(r"(?:[A-Z]\.?){1,2}$|(?:[Tt]he )?(?:Minister|Secretary of State)\b")


def infer_party_roles(matter: MatterFacts, parties: list[str], jurisdiction: Jurisdiction) -> tuple[str, str]:
    """Return empty roles where the matter does not determine them."""
    if UNKNOWN_ROLE_COURT_PATTERN.search(matter.court):
        return "", ""
    is_english = jurisdiction is Jurisdiction.ENGLAND_WALES
    if not is_english and JUDICIAL_REVIEW_PATTERN.search(f"{matter.record_number} {matter.court}"):
        return "Applicant", "Respondent"
    if any(UNKNOWN_ROLE_PARTY_PATTERN.match(party) for party in parties):
        return "", ""
    return "Claimant" if is_english else "Plaintiff", "Defendant"


def layout_parties(matter: MatterFacts, jurisdiction: Jurisdiction) -> list[Paragraph]:
    if subject := MATTER_OF_PATTERN.fullmatch(matter.title):
        return build_paragraphs(styles.PARTY, f"In the matter of {subject[1]}")
    parties = [party.strip() for party in VERSUS_PATTERN.split(matter.title)]
    if len(parties) != 2:
        return build_paragraphs(styles.PARTY, matter.title)

    is_prosecution = PROSECUTOR_PATTERN.fullmatch(parties[0])
    first_role, second_role = ("", "") if is_prosecution else infer_party_roles(matter, parties, jurisdiction)
    return [
        *build_paragraphs(styles.SUBJECT, "BETWEEN"),
        *build_paragraphs(styles.PARTY, parties[0]),
        *build_paragraphs(styles.PARTY_ROLE, first_role),
        *build_paragraphs(styles.PARTY_SEPARATOR, "-v-" if is_prosecution else "-and-"),
        *build_paragraphs(styles.PARTY, parties[1]),
        *build_paragraphs(styles.PARTY_ROLE, second_role),
    ]


def layout_title_of_proceedings(matter: MatterFacts, jurisdiction: Jurisdiction) -> list[Paragraph]:
    record_number = matter.record_number and f"{RECORD_NUMBER_LABELS[jurisdiction]}. {matter.record_number}"
    return [
        *build_paragraphs(styles.COURT, matter.court),
        *build_paragraphs(styles.PARTY_ROLE, record_number),
        *layout_parties(matter, jurisdiction),
    ]
