/** Return `enqueueTask(runTask)`, which runs each task after the previous one has settled. */
export function createTaskQueue() {
  let lastTask;
  return function enqueueTask(runTask) {
    lastTask = Promise.allSettled([lastTask]).then(() => runTask());
    return lastTask;
  };
}
