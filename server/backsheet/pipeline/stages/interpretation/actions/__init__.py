"""Finds action points and their due dates."""
