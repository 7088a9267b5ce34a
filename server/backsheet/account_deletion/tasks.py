from backsheet.core.unit_of_work import JobHandlers

JOB_HANDLERS: JobHandlers = {}
