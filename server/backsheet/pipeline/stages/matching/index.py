"""Looks up a workspace's matters by word and by reference."""

import heapq
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from rapidfuzz import fuzz, process

from backsheet.pipeline.stages.contracts import MatterRecord
from backsheet.pipeline.stages.matching.name_words import (
    MIN_HOMOPHONE_SIMILARITY,
    are_similar_names,
    create_reference_keys,
    get_sound_key,
    split_reference,
)
from backsheet.pipeline.stages.matching.profiles import NON_IDENTIFYING_WORDS, MatterProfile, build_profile

MAX_PROFILES_PER_WORD = 4
MAX_PROFILE_COUNT = 24
MIN_REFERENCE_LENGTH = 4


class MatterIndex:
    """Immutable once built. A lookup costs about the same however many matters there are."""

    def __init__(self, matters: Iterable[MatterRecord]) -> None:
        self._profiles = {matter.id: build_profile(matter) for matter in matters}
        self._profiles_by_word: dict[str, list[MatterProfile]] = defaultdict(list)
        self._profiles_by_reference: dict[str, list[MatterProfile]] = defaultdict(list)
        self._key_words_by_sound: dict[str, list[str]] = defaultdict(list)
        for profile in self._profiles.values():
            self._add_profile(profile)
        self._key_words = frozenset(word for profile in self._profiles.values() for word in profile.key_words)
        for word in sorted(self._key_words):
            self._key_words_by_sound[get_sound_key(word)[:2]].append(word)

    def _add_profile(self, profile: MatterProfile) -> None:
        for word in profile.key_words | (profile.words - NON_IDENTIFYING_WORDS):
            self._profiles_by_word[word].append(profile)
        matter = profile.matter
        for reference in (matter.reference, matter.solicitor_reference, matter.record_number):
            for key in create_reference_keys(split_reference(reference)):
                if len(key) >= MIN_REFERENCE_LENGTH:
                    self._profiles_by_reference[key].append(profile)

    def get_profile(self, matter_id: UUID | None) -> MatterProfile | None:
        return self._profiles.get(matter_id) if matter_id else None

    def has_word(self, word: str) -> bool:
        return word in self._profiles_by_word

    def find_similar_key_word(self, word: str) -> str | None:
        choices = self._key_words_by_sound.get(get_sound_key(word)[:2], [])
        best = process.extractOne(word, choices, scorer=fuzz.ratio, score_cutoff=MIN_HOMOPHONE_SIMILARITY)
        return best[0] if best and are_similar_names(word, best[0]) else None

    def find_by_reference(self, parts: list[str]) -> list[MatterProfile]:
        keys = sorted(create_reference_keys(parts))
        return list(
            dict.fromkeys(profile for key in keys for profile in self._profiles_by_reference.get(key, ()))
        )

    def find_by_words(self, words: Collection[str]) -> list[MatterProfile]:
        """Return, for each of `words`, the few matters that share the most of `words`."""
        postings = {word: self._profiles_by_word.get(word, []) for word in words}
        shared_word_counts: Counter[MatterProfile] = Counter()
        for profiles in postings.values():
            shared_word_counts.update(profiles)
        selected: dict[MatterProfile, None] = {}
        for word in sorted(postings, key=lambda word: word not in self._key_words):
            best = heapq.nlargest(
                MAX_PROFILES_PER_WORD,
                postings[word],
                key=lambda profile: (word in profile.key_words, shared_word_counts[profile]),
            )
            selected.update(dict.fromkeys(best))
            if len(selected) >= MAX_PROFILE_COUNT:
                break
        return sorted(selected, key=shared_word_counts.__getitem__, reverse=True)
