"""The preview and the import of a list of players."""
