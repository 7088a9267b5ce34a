"""Prints a Layout as a PDF, a Word file or the parts of an email."""
