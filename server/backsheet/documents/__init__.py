"""The block model and its PDF, Word and email renderers."""
