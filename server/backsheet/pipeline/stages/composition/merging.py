"""Adds a further dictation to a draft. Existing blocks keep their ids and edits."""

from backsheet.documents.blocks import Block, BlockType
from backsheet.documents.content import DraftContent, FlagCode
from backsheet.pipeline.stages.limits import MAX_LIST_LENGTH
from backsheet.pipeline.stages.matching.contacts import list_name_words

# The order of a document's parts. Every block type that is not listed is narrative.
PART_ORDER = {BlockType.DETAIL: 0, BlockType.ATTENDEE: 1, BlockType.ACTION: 3}
NARRATIVE_ORDER = 2


def merge_content(content: DraftContent, addition: DraftContent) -> DraftContent:
    merged = content.model_copy(deep=True)
    body = merged.body
    narrative = [block for block in addition.body.blocks if block.type not in PART_ORDER]
    merge_narrative(
        body.blocks,
        remove_summary(narrative)
        if any(block.type not in PART_ORDER for block in body.blocks)
        else narrative,
    )
    for block_type, order in PART_ORDER.items():
        blocks = [
            block
            for block in addition.body.blocks
            if block.type is block_type and not is_duplicate(block, content.body.blocks)
        ]
        index = find_part_end(body.blocks, order)
        body.blocks[index:index] = blocks
    body.markings = list(dict.fromkeys(body.markings + addition.body.markings))[:MAX_LIST_LENGTH]
    body.enclosures += [
        enclosure for enclosure in addition.body.enclosures if enclosure not in body.enclosures
    ][: max(0, MAX_LIST_LENGTH - len(body.enclosures))]
    body.copy_recipients += [
        recipient for recipient in addition.body.copy_recipients if recipient not in body.copy_recipients
    ][: max(0, MAX_LIST_LENGTH - len(body.copy_recipients))]
    merged.fee_lines += addition.fee_lines
    # The draft already has its recipients, whatever the addition lacks.
    merged.review_flags += [
        flag for flag in addition.review_flags if flag.code is not FlagCode.UNCERTAIN_RECIPIENT
    ]
    return merged


def remove_summary(blocks: list[Block]) -> list[Block]:
    """A long note repeats its summary under a heading. A short note is only its summary."""
    if not blocks or blocks[0].type is not BlockType.SUMMARY:
        return blocks
    return blocks[2:] or [blocks[0].model_copy(update={"type": BlockType.PARAGRAPH})]


def merge_narrative(blocks: list[Block], additions: list[Block]) -> None:
    """Put each addition at the end of the section with the same heading, or else at the end."""
    index = find_part_end(blocks, NARRATIVE_ORDER)
    for addition in additions:
        if addition.type is BlockType.HEADING:
            section_end = find_section_end(blocks, addition.text)
            index = section_end or find_part_end(blocks, NARRATIVE_ORDER)
            if section_end:
                continue
        blocks.insert(index, addition)
        index += 1


def find_part_end(blocks: list[Block], order: int) -> int:
    end = len(blocks)
    while end and get_order(blocks, end - 1) > order:
        end -= 1
    return end


def get_order(blocks: list[Block], index: int) -> int:
    """A heading belongs to the part that follows it."""
    is_heading = blocks[index].type is BlockType.HEADING and index + 1 < len(blocks)
    return PART_ORDER.get(blocks[index + is_heading].type, NARRATIVE_ORDER)


def find_section_end(blocks: list[Block], heading: str) -> int | None:
    for start, block in enumerate(blocks):
        if block.type is BlockType.HEADING and block.text.casefold() == heading.casefold():
            ends = (
                index
                for index in range(start + 1, len(blocks))
                if blocks[index].type in (BlockType.HEADING, *PART_ORDER)
            )
            return next(ends, len(blocks))
    return None


def is_duplicate(addition: Block, blocks: list[Block]) -> bool:
    same_type_blocks = (block for block in blocks if block.type is addition.type)
    if addition.type is BlockType.ATTENDEE:
        return any(
            set(list_name_words(addition.text)) <= set(list_name_words(block.text))
            for block in same_type_blocks
        )
    return any(
        (block.text, block.label, block.due_date) == (addition.text, addition.label, addition.due_date)
        for block in same_type_blocks
    )
