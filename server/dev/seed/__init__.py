"""Demo data, created through the services and dated from today."""
