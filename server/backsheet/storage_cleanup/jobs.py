from backsheet.core.jobs import Job, Queue

DELETE_STORED_OBJECTS = Job("delete_stored_objects", Queue.EXPORTS, interval_seconds=60)
