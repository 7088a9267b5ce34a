"""Reading, editing, versioning, archiving and deleting drafts."""
