/**
 * What the doubles share: the make-believe device, which outlives `jest.resetModules` as a phone
 * outlives the app's process. `phone.js` works it.
 */

const newDevice = () => ({
  parts: new Map(),
  appState: 'active',
  process: { isAlive: true },
  /** Native events that are yet to happen, soonest first. */
  agenda: [],
});

export const device = (globalThis.testDevice ??= newDevice());
export const resetDevice = () => Object.assign(device, newDevice());

/** The process that this module registry belongs to. */
const { process: ownProcess } = device;

/** State that survives a kill, and that each new phone has afresh. */
export function onDevice(name, create) {
  if (!device.parts.has(name)) device.parts.set(name, create());
  return device.parts.get(name);
}

export const isInForeground = () => device.appState === 'active';

/** An asynchronous native function. A killed process gets no answer from it and changes nothing. */
export const native =
  (implementation) =>
  async (...args) =>
    ownProcess.isAlive ? implementation(...args) : new Promise(() => {});

/** A native event, which comes even while JavaScript's timers are frozen. Returns its cancel. */
export function afterMs(delayMs, happen) {
  const event = { at: Date.now() + delayMs, happen };
  if (ownProcess.isAlive) device.agenda = [...device.agenda, event].sort((a, b) => a.at - b.at);
  return () => void (device.agenda = device.agenda.filter((each) => each !== event));
}
