"""The Home screen: what a member needs to know and do next."""
