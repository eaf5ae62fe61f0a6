/** Any method that `members` lacks does nothing. */
export const lenient = (members = {}) =>
  new Proxy(members, {
    get: (target, name) =>
      name in target || !/^(?!then$)[a-z]/.test(String(name)) ? target[name] : () => {},
  });

/** Has every member, and each returns another such object. */
export const anything = () =>
  new Proxy(() => {}, {
    get: (_, name) => (name === Symbol.toPrimitive ? () => 1 : anything()),
    apply: anything,
  });

export const answering = (value) => jest.fn(() => Promise.resolve(value));
