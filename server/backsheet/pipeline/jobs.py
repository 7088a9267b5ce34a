from backsheet.core.jobs import Job, Queue

PROCESS_DRAFT = Job("process_draft", Queue.DRAFTING)
SPLIT_MEDIA = Job("split_media", Queue.RECOGNITION)
RECOGNIZE_CHUNK = Job("recognize_chunk", Queue.RECOGNITION)
RECOVER_STALLED_DRAFTS = Job("recover_stalled_drafts", Queue.MAINTENANCE, interval_seconds=10)
