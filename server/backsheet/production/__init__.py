"""The settings and adapters that the production entry point uses."""
