"""Building blocks that every domain package uses."""
