"""Teachers, passwords and access tokens."""
