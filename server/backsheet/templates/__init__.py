"""House style for each document type."""
