"""Development tooling: an entry point with stand-ins and demo data. It is not shipped."""
