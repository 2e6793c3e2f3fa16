"""The Sceneway API and its background workers."""
