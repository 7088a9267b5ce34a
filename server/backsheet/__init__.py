"""The Backsheet server."""
