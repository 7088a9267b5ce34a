"""Connections to storage, mail, Redis and recognition engines."""
