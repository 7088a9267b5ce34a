"""Names and terms that a workspace has taught the recogniser."""
