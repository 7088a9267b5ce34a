"""Rendering a draft to a file and sending it."""
