"""Separates the instruction from the content, and gives the content its structure."""
