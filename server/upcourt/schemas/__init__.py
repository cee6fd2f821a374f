"""Request and response bodies. They define openapi.json, and through it the app's types."""
