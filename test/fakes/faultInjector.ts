/** Counts device operations, and fails chosen ones. */
export function createFaultInjector() {
  let operationCount = 0;
  let shouldFail = (_name: string, _index: number) => false;
  let message = "";

  return {
    getOperationCount: () => operationCount,
    /** Restarts the count. `predicate` receives each operation's name and 0-based index. */
    failWhen(predicate: typeof shouldFail, errorMessage = "injected failure") {
      operationCount = 0;
      shouldFail = predicate;
      message = errorMessage;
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
          if (shouldFail(name, operationCount++)) throw new Error(message);
          return method(...args);
        };
      }
      return target;
    },
  };
}
