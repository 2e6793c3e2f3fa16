"""Voice memo storage and transcription."""
