"""Sign-up, sign-in and everything else about one user."""
