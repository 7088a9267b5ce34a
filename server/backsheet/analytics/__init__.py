"""Opt-in usage counts."""
