type Serial = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another. A failure reaches its own caller and holds up no later task. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
