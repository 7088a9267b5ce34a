"""Builds a draft's content from the interpreted dictation, the matter and the house style."""
