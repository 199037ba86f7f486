/** Records the calls of a fake library and injects failures into them. */
export function createCallInterceptor<Name extends string>() {
  const calls: { name: Name; args: unknown[] }[] = [];
  const hooks = new Map<Name, { skipCount: number; runHook: () => unknown }>();

  function recordCall(name: Name, ...args: unknown[]) {
    calls.push({ name, args });
  }

  /** Awaits `runHook` once, before the call of `name` that follows `skipCount` others. */
  function runBeforeCall(name: Name, runHook: () => unknown, skipCount = 0) {
    hooks.set(name, { skipCount, runHook });
  }

  return {
    recordCall,
    async interceptCall(name: Name, ...args: unknown[]) {
      recordCall(name, ...args);
      const hook = hooks.get(name);
      if (!hook || hook.skipCount-- > 0) return;
      hooks.delete(name);
      await hook.runHook();
    },
    controls: {
      runBeforeCall,
      failCall: (name: Name, error: Error, skipCount = 0) =>
        runBeforeCall(name, () => Promise.reject(error), skipCount),
      getCallNames: () => calls.map(({ name }) => name),
      getCallArguments: (name: Name) =>
        calls.filter((call) => call.name === name).map(({ args }) => args),
    },
  };
}
