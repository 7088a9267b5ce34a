from backsheet.core.jobs import Job, Queue

PURGE_DELETED_WORKSPACES = Job("purge_deleted_workspaces", Queue.EXPORTS, interval_seconds=600)
