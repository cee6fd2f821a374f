"""Results, standings and player records."""
