"""Reads names and email addresses from a CSV file or from pasted text."""
