"""A person connected with a matter."""

from backsheet.core.enums import ContactRole
from backsheet.core.schemas import RequiredText
from backsheet.documents.blocks import Recipient


class Contact(Recipient):
    name: RequiredText
    role: ContactRole = ContactRole.OTHER

    def to_recipient(self) -> Recipient:
        return Recipient(name=self.name, email=self.email, firm=self.firm, address=self.address)
