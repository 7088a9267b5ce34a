"""Structures the record of a hearing, meeting or call."""
