from backsheet.core.jobs import Job, Queue

SEND_LINK_EMAIL = Job("send_link_email", Queue.MAIL)
REQUEUE_LINK_EMAILS = Job("requeue_link_emails", Queue.MAINTENANCE, interval_seconds=30)
DELETE_EXPIRED_CREDENTIALS = Job("delete_expired_credentials", Queue.MAINTENANCE, interval_seconds=900)
