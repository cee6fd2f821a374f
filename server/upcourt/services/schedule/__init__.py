"""Series, events, RSVPs and the waitlist."""
