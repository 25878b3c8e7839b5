/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue() {
  let previousTask = Promise.resolve();
  return (task) => {
    previousTask = previousTask.then(task, task);
    return previousTask;
  };
}
