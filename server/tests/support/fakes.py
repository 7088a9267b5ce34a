"""Adapters that let a test run jobs and read mail in its own process."""

from collections import deque
from email import message_from_bytes, policy

from backsheet.worker import JOB_HANDLERS


class FakeJobQueue:
    """Holds enqueued jobs until the test runs them."""

    def __init__(self):
        self.pending_jobs = deque()

    def enqueue_job(self, job, arguments):
        self.pending_jobs.append((job, arguments))

    def run_pending_jobs(self, context):
        while self.pending_jobs:
            job, arguments = self.pending_jobs.popleft()
            JOB_HANDLERS[job](context, **arguments)


class FakeMailer:
    def __init__(self):
        self.deliveries = []

    def send_message(self, message, recipients):
        self.deliveries.append(
            (message_from_bytes(message.as_bytes(), policy=policy.default), list(recipients))
        )
        return []

    def get_messages_to(self, address):
        return [message for message, recipients in self.deliveries if address in recipients]
