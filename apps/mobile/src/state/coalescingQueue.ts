export interface CoalescingQueue {
  /** Runs `task` after the running one. Calls made before it starts share that one run. */
  run(task: () => Promise<void>): Promise<void>;
}

export function createCoalescingQueue(): CoalescingQueue {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return {
    run(task) {
      if (isRunQueued) return lastRun;
      isRunQueued = true;
      const startTask = (): Promise<void> => {
        isRunQueued = false;
        return task();
      };
      lastRun = lastRun.then(startTask, startTask);
      return lastRun;
    },
  };
}
