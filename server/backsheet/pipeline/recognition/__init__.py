"""Turns a capture's recording or photos into its transcript."""
