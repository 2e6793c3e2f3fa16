"""Cloud sync of beat cards."""
