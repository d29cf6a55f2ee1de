"""The HTTP API that the app reads."""
