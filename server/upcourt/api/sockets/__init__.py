"""The WebSocket connections of one server process."""
