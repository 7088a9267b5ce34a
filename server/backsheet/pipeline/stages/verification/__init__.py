"""Checks a draft against its sources, and turns every doubt into a review flag."""
