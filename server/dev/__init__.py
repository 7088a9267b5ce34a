"""The development entry point and its stand-ins. A release works without this package."""
