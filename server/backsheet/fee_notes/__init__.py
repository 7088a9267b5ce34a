"""Issuing and cancelling fee notes."""
