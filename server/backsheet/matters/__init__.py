"""Matters and their contacts."""
