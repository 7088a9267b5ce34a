"""The trial and the subscription status."""
