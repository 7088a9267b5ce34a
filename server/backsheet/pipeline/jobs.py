from backsheet.core.jobs import Job, Queue

PROCESS_DRAFT = Job("process_draft", Queue.DRAFTING)
