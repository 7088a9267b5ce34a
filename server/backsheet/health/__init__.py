"""The readiness check."""
