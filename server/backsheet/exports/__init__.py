"""Zip exports of a whole workspace."""
