from backsheet.core.jobs import Job, Queue

SEND_DISPATCH = Job("send_dispatch", Queue.MAIL)
RECOVER_DISPATCHES = Job("recover_dispatches", Queue.MAINTENANCE, interval_seconds=15)
