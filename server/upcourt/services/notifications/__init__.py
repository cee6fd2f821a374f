"""Queueing, rendering and sending of pushes and emails."""
