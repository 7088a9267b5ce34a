"""Files a dictation to the matter that it names."""
