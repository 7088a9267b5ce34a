from backsheet.core.jobs import Job, Queue

DELETE_ABANDONED_UPLOADS = Job("delete_abandoned_uploads", Queue.MAINTENANCE, interval_seconds=600)
