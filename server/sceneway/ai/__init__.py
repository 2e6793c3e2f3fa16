"""Text generation and its allowance."""
