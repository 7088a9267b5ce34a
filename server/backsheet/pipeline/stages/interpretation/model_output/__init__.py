"""Turns a language model's arrangement of a dictation into a draft, if it holds only dictated words."""
