"""Profiles, sign-in and tokens."""
