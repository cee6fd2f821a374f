"""Web pages for people who follow a link without the app."""
