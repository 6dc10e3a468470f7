// Bookkeeping by Jest that no test reads, and that slows every render.

// React captures a stack for up to 10,000 elements in each second of this clock, so it stands still.
// Timers and taps go by Jest's own clock.
performance.now = () => 0;

// Each use of a React Native export goes through Jest's module resolver again.
const native = require("react-native");
for (const [name, { get, configurable }] of Object.entries(
  Object.getOwnPropertyDescriptors(native),
)) {
  let value;
  if (get && configurable) Object.defineProperty(native, name, { get: () => (value ??= get()) });
}
