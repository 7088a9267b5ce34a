"""Finds the matter that an imported row repeats."""

import re
from collections import defaultdict
from dataclasses import dataclass
from itertools import product

from backsheet.core.text import fold_text
from backsheet.matters.schemas import MatterFields
from backsheet.models.matters import Matter

# In an index key, stands for any value of an identifier. build_key never returns it.
WILDCARD = "*"


@dataclass(frozen=True)
class MatterIdentity:
    """`label` names the matter in a message. The other fields are results of build_key."""

    label: str
    title: str
    client_name: str
    reference: str
    record_number: str
    solicitor_reference: str

    @property
    def identifiers(self) -> tuple[str, ...]:
        return (self.reference, self.record_number, self.solicitor_reference)


def build_key(text: str) -> str:
    """Ignore case, accents, spacing and the kind of separator: "BYR/14" equals "byr-14"."""
    return " ".join(re.findall(r"[a-z]+|\d+", fold_text(text)))


def identify_matter(matter: Matter | MatterFields, label: str) -> MatterIdentity:
    values = (
        matter.title,
        matter.client_name,
        matter.reference,
        matter.record_number,
        matter.solicitor_reference,
    )
    return MatterIdentity(label, *map(build_key, values))


class DuplicateIndex:
    """Each look-up takes constant time, however many matters share a title or a client."""

    def __init__(self) -> None:
        self._by_description: dict[tuple[str, ...], MatterIdentity] = {}
        self._by_reference: defaultdict[str, list[MatterIdentity]] = defaultdict(list)

    def add_matter(self, matter: MatterIdentity) -> None:
        for identifiers in product(*((value, WILDCARD) for value in matter.identifiers)):
            self._by_description.setdefault((matter.title, matter.client_name, *identifiers), matter)
        if matter.reference:
            self._by_reference[matter.reference].append(matter)

    def find_duplicate(self, matter: MatterIdentity) -> MatterIdentity | None:
        """Match on the reference and either name, or on both names where no identifier conflicts.

        An identifier that only one of the two matters has is not a conflict.
        """
        for other in self._by_reference[matter.reference]:
            if other.title == matter.title or other.client_name == matter.client_name:
                return other
        accepted_values = ((value, "") if value else (WILDCARD,) for value in matter.identifiers)
        for identifiers in product(*accepted_values):
            if duplicate := self._by_description.get((matter.title, matter.client_name, *identifiers)):
                return duplicate
        return None

    def find_reference_owner(self, matter: MatterIdentity) -> MatterIdentity | None:
        return next(iter(self._by_reference[matter.reference]), None)
