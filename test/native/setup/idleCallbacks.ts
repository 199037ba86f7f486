// React Native defines both globals, but its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
globalThis.cancelIdleCallback = (handle) => clearTimeout(handle);
