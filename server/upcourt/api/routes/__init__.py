"""A route authorizes the caller, calls one service function and returns its result."""
