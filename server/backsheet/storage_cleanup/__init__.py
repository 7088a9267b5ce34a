"""Deletes stored objects after the rows that referred to them."""
