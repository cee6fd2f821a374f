"""Court drafts, their publication and the published slots."""
