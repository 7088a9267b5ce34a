"""Finds the words that say what to produce, for whom and in which matter."""
