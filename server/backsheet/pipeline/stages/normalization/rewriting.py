"""Runs a rewrite rule over tokens."""

from collections.abc import Callable
from typing import NamedTuple

from backsheet.pipeline.stages.tokens import Token, Tokens


class Rewrite(NamedTuple):
    """`replacement` takes the position of the tokens from the rule's index up to `end`."""

    end: int
    replacement: Tokens


Rule = Callable[[Tokens, int], Rewrite | None]


def apply_rule(tokens: Tokens, rule: Rule) -> list[Token]:
    output: list[Token] = []
    index = 0
    while index < len(tokens):
        if rewrite := rule(tokens, index):
            output.extend(rewrite.replacement)
            index = rewrite.end
        else:
            output.append(tokens[index])
            index += 1
    return output
