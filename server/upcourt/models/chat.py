"""Threads, messages, blocks and reports."""
