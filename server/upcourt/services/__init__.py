"""Use cases and their queries. A service works in its caller's transaction and never commits."""
