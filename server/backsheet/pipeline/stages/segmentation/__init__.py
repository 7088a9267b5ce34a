"""Splits a dictation that asks for several documents."""
