/** Counts device operations, and fails or pauses chosen ones. */
export function createFaultInjector() {
  let operationCount = 0;
  let shouldFail = (_name: string, _index: number) => false;
  let message = "";
  let getPause = (_name: string): Promise<unknown> | null => null;

  return {
    getOperationCount: () => operationCount,
    /** Restarts the count. `predicate` receives each operation's name and 0-based index. */
    failWhen(predicate: typeof shouldFail, errorMessage = "injected failure") {
      operationCount = 0;
      shouldFail = predicate;
      message = errorMessage;
    },
    /** Holds the matching operations until the returned function is called. */
    pauseWhen(predicate: (name: string) => boolean) {
      let resume;
      const pause = new Promise((resolve) => (resume = resolve));
      getPause = (name) => (predicate(name) ? pause : null);
      return resume;
    },
    clear() {
      operationCount = 0;
      shouldFail = () => false;
    },
    /** Routes the named asynchronous methods of `target` through the injector. */
    wrap<Target extends object>(target: Target, methodNames: (keyof Target & string)[]): Target {
      for (const methodName of methodNames) {
        const method = target[methodName].bind(target);
        target[methodName] = async (...args) => {
          const name = `${methodName} ${typeof args[0] === "string" ? args[0].trim() : ""}`;
          await getPause(name);
          if (shouldFail(name, operationCount++)) throw new Error(message);
          return method(...args);
        };
      }
      return target;
    },
  };
}
