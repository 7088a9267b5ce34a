"""Chooses a matter only when the dictation supports it and no other."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from backsheet.pipeline.stages.contracts import MatterRecord
from backsheet.pipeline.stages.interpretation.protocol import ParsedDraft
from backsheet.pipeline.stages.lexicon.phrases import load_phrases
from backsheet.pipeline.stages.matching.associations import is_associated
from backsheet.pipeline.stages.matching.evidence import Evidence, Prominence, collect_evidence
from backsheet.pipeline.stages.matching.index import MatterIndex
from backsheet.pipeline.stages.matching.mentions import Mention, find_mentions, find_references
from backsheet.pipeline.stages.matching.passing_mentions import is_passing_mention
from backsheet.pipeline.stages.matching.profiles import MatterProfile
from backsheet.pipeline.stages.matching.safeguards import (
    describes_other_matter,
    excludes_matter,
    has_recipient,
    introduces_unknown_name,
    is_replaced,
    is_rival,
    is_sufficient,
    is_withdrawn,
)
from backsheet.pipeline.stages.tokens import Tokens

NEW_MATTER_CUES = load_phrases("matters.new_matter_cues")
MIN_OPENING_WORD_COUNT = 4
MAX_OPENING_TOKEN_COUNT = 25
MAX_CANDIDATE_COUNT = 5


@dataclass(frozen=True)
class MatterMatch:
    matter: MatterRecord | None = None
    # The matters to offer first when `matter` is None.
    candidates: Sequence[MatterRecord] = ()
    # Whether the dictation says which matter it is about, even one that is unknown or ambiguous.
    is_named: bool = False
    # Whether it says that the matter is none of the known ones.
    names_other_matter: bool = False


def match_matter(tokens: Tokens, parsed: ParsedDraft, matter_index: MatterIndex) -> MatterMatch:
    prominences = list_prominences(tokens, parsed)
    mentions = find_mentions(tokens, matter_index)
    profiles = matter_index.find_by_words(
        dict.fromkeys(
            mention.word
            for mention in mentions
            if tokens[mention.start].is_capitalized or tokens[mention.start].is_party
        )
    )
    all_evidence = list_evidence(profiles, tokens, mentions, prominences)
    best_prominence = min((evidence.prominence for evidence in all_evidence), default=Prominence.BODY)
    contenders = [evidence for evidence in all_evidence if evidence.prominence == best_prominence]

    if referenced := find_referenced_profiles(tokens, prominences, contenders, matter_index):
        return create_match(referenced[0] if len(referenced) == 1 else None, referenced, is_named=True)
    names_other_matter = bool(parsed.is_matter_unknown or NEW_MATTER_CUES.find_first(tokens)) or (
        (not contenders and excludes_matter(tokens, mentions, prominences))
        or (best_prominence is not Prominence.INSTRUCTION and introduces_unknown_name(tokens, prominences))
    )
    if not (all_evidence or names_other_matter):
        associated = [profile for profile in profiles if is_associated(profile, tokens, prominences)]
        return create_match(associated[0] if len(associated) == 1 else None, profiles, is_named=False)
    winner = find_dominant(contenders, best_prominence) or find_dominant(contenders, Prominence.BODY)
    is_chosen = (
        winner
        and is_sufficient(winner, parsed, names_other_matter=names_other_matter)
        and not is_withdrawn(tokens, winner)
        and not describes_other_matter(tokens, winner, prominences)
        and not any(is_rival(tokens, evidence, winner, parsed) for evidence in all_evidence)
    )
    candidates = [evidence.profile for evidence in contenders + all_evidence] or profiles
    is_named = names_other_matter or (bool(contenders) and best_prominence < Prominence.BODY)
    match = create_match(winner.profile if winner and is_chosen else None, candidates, is_named=is_named)
    return replace(match, names_other_matter=names_other_matter)


def inherit_matter(match: MatterMatch, previous: MatterMatch, parsed: ParsedDraft) -> MatterMatch:
    """A later document takes the `previous` one's matter, unless its own words point to another."""
    if match.is_named:
        return previous if previous.matter in match.candidates and not match.names_other_matter else match
    if previous.matter is None:
        return match if match.matter else previous
    others = [match.matter] if match.matter else []
    if not has_recipient(previous.matter, parsed):
        others += [matter for matter in match.candidates if has_recipient(matter, parsed)]
    if all(matter is previous.matter for matter in others):
        return previous
    return MatterMatch(None, [previous.matter, *others][:MAX_CANDIDATE_COUNT])


def list_evidence(
    profiles: list[MatterProfile], tokens: Tokens, mentions: list[Mention], prominences: list[Prominence]
) -> list[Evidence]:
    named = [
        evidence
        for profile in profiles
        if (evidence := collect_evidence(profile, tokens, mentions, prominences))
    ]
    return [
        evidence for evidence in named if not any(is_replaced(tokens, evidence, later) for later in named)
    ]


def create_match(
    chosen: MatterProfile | None, candidates: list[MatterProfile], *, is_named: bool
) -> MatterMatch:
    if chosen:
        return MatterMatch(chosen.matter, is_named=is_named)
    matters = [profile.matter for profile in dict.fromkeys(candidates)]
    return MatterMatch(None, matters[:MAX_CANDIDATE_COUNT], is_named)


def list_prominences(tokens: Tokens, parsed: ParsedDraft) -> list[Prominence]:
    """Return the prominence of each token. The opening is the first sentence of the content."""
    instruction_offsets = {token.start for part in parsed.instruction_parts for token in part}
    ignored_offsets = {token.start for token in parsed.preamble}
    prominences = []
    opening_length = 0
    for token in tokens:
        if token.start in instruction_offsets:
            prominences.append(Prominence.INSTRUCTION)
        elif token.start in ignored_offsets or opening_length >= MAX_OPENING_TOKEN_COUNT:
            prominences.append(Prominence.BODY)
        else:
            prominences.append(Prominence.OPENING)
            opening_length = (
                MAX_OPENING_TOKEN_COUNT
                if token.ends_sentence and opening_length >= MIN_OPENING_WORD_COUNT
                else opening_length + (not token.is_boundary)
            )
    return prominences


def find_referenced_profiles(
    tokens: Tokens, prominences: list[Prominence], contenders: list[Evidence], matter_index: MatterIndex
) -> list[MatterProfile]:
    """A reference decides, unless it is less prominent than the name of a different matter."""
    named_profiles = [evidence.profile for evidence in contenders]
    references = [
        (prominences[indexes.start], profile)
        for indexes, profiles in find_references(tokens, matter_index)
        if not is_passing_mention(tokens, indexes.start)
        for profile in profiles
        if profile in named_profiles
        or not contenders
        or prominences[indexes.start] <= contenders[0].prominence
    ]
    best_prominence = min((prominence for prominence, _ in references), default=None)
    profiles = list(
        dict.fromkeys(profile for prominence, profile in references if prominence == best_prominence)
    )
    is_contradicted = (
        contenders
        and contenders[0].prominence == best_prominence
        and set(profiles).isdisjoint(named_profiles)
    )
    return profiles + named_profiles if is_contradicted else profiles


def find_dominant(contenders: list[Evidence], max_prominence: Prominence) -> Evidence | None:
    """Return the matter that accounts for every word that any other does, and more."""
    word_sets = [evidence.get_words(max_prominence) for evidence in contenders]
    for evidence, words in zip(contenders, word_sets, strict=True):
        if all(other is words or other < words for other in word_sets):
            return evidence
    return None
