"""Interfaces to everything outside the process, with their production implementations."""
