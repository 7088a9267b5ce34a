"""Payments, write-offs and outstanding fees."""
