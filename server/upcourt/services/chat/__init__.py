"""Threads, messages and moderation."""
