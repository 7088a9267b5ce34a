"""Closing an account and purging its data."""
