/** Returns a function that runs asynchronous operations one at a time, in the order of the calls. */
export function createOperationQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
