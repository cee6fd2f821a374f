"""Groups, their members and their venues."""
