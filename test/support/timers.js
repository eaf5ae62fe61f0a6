/** Lets everything happen that needs no time to pass. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Timers stand still, as they do in the background. */
export const freezeTimers = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
