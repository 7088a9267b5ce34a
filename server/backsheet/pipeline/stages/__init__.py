"""The drafting stages. They are pure: no database, storage or clock."""
