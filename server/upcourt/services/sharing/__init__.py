"""The public page of a series and the CSV exports."""
