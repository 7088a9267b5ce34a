/** Wrap `runTask` so that any number of calls during one run cause exactly one more run. */
export function coalesceCalls(runTask) {
  let isRunning = false;
  let isRequested = false;

  return async function requestRun() {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (isRequested) {
        isRequested = false;
        await runTask();
      }
    } finally {
      isRunning = false;
    }
  };
}
