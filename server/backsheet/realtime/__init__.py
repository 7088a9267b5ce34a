"""The WebSocket channel of a workspace."""
