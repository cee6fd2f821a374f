"""League rules as pure functions. No framework imports; the current time is a parameter."""
