"""Drafts text in the Irish practice of benchmarks/dictations/practices.json, on Tuesday 10 November 2026."""

from dataclasses import replace

from backsheet.pipeline.stages.drafting import draft_documents
from backsheet.pipeline.stages.interpretation.rule_based import RuleBasedInterpreter
from backsheet.pipeline.stages.normalization.stage import normalize_transcript
from backsheet.pipeline.stages.rendering import render_tokens
from benchmarks.dictation_cases import load_practice

PRACTICE = load_practice("ie")
CONTEXT = PRACTICE.build_context("2026-11-10T12:00:00Z")


def get_matter(reference):
    return next(matter for matter in PRACTICE.matters.values() if matter.reference == reference)


def normalize_text(text, **context_fields):
    return render_tokens(
        normalize_transcript(text, replace(CONTEXT, **context_fields), PRACTICE.matter_index)
    )


def draft_all(text, interpreter=None, **context_fields):
    context = replace(CONTEXT, **context_fields)
    return draft_documents(text, context, PRACTICE.matter_index, interpreter or RuleBasedInterpreter())


def draft_one(text, interpreter=None, **context_fields):
    (draft,) = draft_all(text, interpreter, **context_fields)
    return draft


def list_block_texts(content, block_type=None):
    return [block.text for block in content.body.blocks if block_type in (None, block.type)]


def list_flag_codes(content):
    return [flag.code for flag in content.review_flags]


def get_source_text(text, item):
    return text[item.source_span.start : item.source_span.end]


def draft_fee_note(text, **context_fields):
    return draft_one(f"Fee note Kinsella. {text}", **context_fields).content


def list_nets(content):
    return [f"{line.net:.2f}" for line in content.fee_lines]
