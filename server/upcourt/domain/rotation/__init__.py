"""The rotation rule: courts that minimise repeated pairs. docs/rotation.md describes the method."""
