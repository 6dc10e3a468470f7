// Bookkeeping by Jest that no test reads, and that slows every render.

// The preset's clock is a mock, which records each of React's calls to it.
performance.now = () => Date.now();

// Each use of a React Native export goes through Jest's module resolver again.
const native = require("react-native");
for (const [name, { get, configurable }] of Object.entries(
  Object.getOwnPropertyDescriptors(native),
)) {
  let value;
  if (get && configurable) Object.defineProperty(native, name, { get: () => (value ??= get()) });
}
