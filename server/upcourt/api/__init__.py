"""The HTTP layer: authentication, authorization, routes and error replies."""
