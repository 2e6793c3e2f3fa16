"""Cloud sync of scripts."""
