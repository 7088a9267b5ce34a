"""Sign-up, sign-in, email links and tokens."""
