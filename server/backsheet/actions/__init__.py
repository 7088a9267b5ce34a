"""Action points and their due dates."""
