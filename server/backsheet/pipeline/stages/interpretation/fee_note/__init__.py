"""Turns dictated work and figures into fee lines."""
