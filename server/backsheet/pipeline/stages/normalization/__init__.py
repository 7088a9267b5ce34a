"""Applies spoken commands and corrections, and rewrites numbers, dates, citations, terms and names."""
