"""Background jobs. Each is safe to run in several processes at once."""
