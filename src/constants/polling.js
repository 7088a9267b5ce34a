// A live event normally ends the wait for a job. Polling covers a network that blocks WebSockets.
export const JOB_POLL_INTERVAL_MS = 5000;
