"""Email invitations to a group."""
