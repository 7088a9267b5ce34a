const CHECK_INTERVAL_MS = 500;
// The first check after any metering already counts as missed.
const BASELINE_MISSED_CHECK_COUNT = 2;
const MAX_MISSED_CHECK_COUNT = 4;

/**
 * Calls `onStall` when both the metering and the file's growth have stopped. iOS reports a phone
 * call only by sending no more metering, but scrolling stops it too. Counting checks, instead of
 * measuring time, means that a blocked JavaScript thread is not mistaken for a stall.
 */
export class RecordingWatchdog {
  #missedCheckCount = 0;
  #baselineByteCount = null;
  #readByteCount;
  #onStall;
  #timer;

  constructor({ readByteCount, onStall }) {
    // An unreadable size counts as no growth.
    this.#readByteCount = () => readByteCount().catch(() => 0);
    this.#onStall = onStall;
    this.#timer = setInterval(() => this.#runCheck(), CHECK_INTERVAL_MS);
  }

  reportMetering() {
    this.#missedCheckCount = 0;
    this.#baselineByteCount = null;
  }

  stopChecking() {
    clearInterval(this.#timer);
  }

  async #runCheck() {
    this.#missedCheckCount += 1;
    if (this.#missedCheckCount === BASELINE_MISSED_CHECK_COUNT) {
      this.#baselineByteCount ??= await this.#readByteCount();
    } else if (this.#missedCheckCount === MAX_MISSED_CHECK_COUNT) {
      this.#missedCheckCount = 0;
      const previousByteCount = this.#baselineByteCount;
      this.#baselineByteCount = await this.#readByteCount();
      if (this.#baselineByteCount <= previousByteCount) {
        this.#onStall();
      }
    }
  }
}
