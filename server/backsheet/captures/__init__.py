"""Dictations, photos and typed notes as uploaded by the app."""
