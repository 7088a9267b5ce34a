"""Turns a submitted capture into drafts."""
