"""What leaves the app: the public page of a series and the CSV exports."""
