from backsheet.core.jobs import Job, Queue

BUILD_EXPORT = Job("build_export", Queue.EXPORTS)
RECOVER_EXPORTS = Job("recover_exports", Queue.MAINTENANCE, interval_seconds=30)
DELETE_EXPIRED_EXPORTS = Job("delete_expired_exports", Queue.MAINTENANCE, interval_seconds=600)
