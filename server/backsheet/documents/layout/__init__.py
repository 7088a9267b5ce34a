"""Decides what each document type prints, and in what order, for every renderer."""
