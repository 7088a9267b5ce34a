"""A barrister's practice and its settings."""
