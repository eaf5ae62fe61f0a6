/** A Jest transform. An asset becomes its own path, which the expo-asset double takes. */
module.exports = {
  process: (_source, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }),
};
