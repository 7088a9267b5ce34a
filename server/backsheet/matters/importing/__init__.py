"""Imports matters from rows pasted out of a spreadsheet or CSV file."""
