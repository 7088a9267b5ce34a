"""Speech recognition with PocketSphinx and the model in its wheel."""
