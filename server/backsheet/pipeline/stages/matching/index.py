from collections.abc import Iterable
from uuid import UUID

from backsheet.pipeline.stages.contracts import MatterRecord


class MatterIndex:
    def __init__(self, matters: Iterable[MatterRecord]) -> None:
        self._matters = {matter.id: matter for matter in matters}

    def get_matter(self, matter_id: UUID | None) -> MatterRecord | None:
        return self._matters.get(matter_id) if matter_id else None
