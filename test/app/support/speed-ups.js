// Bookkeeping by Jest and React's development build that no test reads, and that slows every render.

// The preset's clock is a mock, which records each of React's calls to it.
performance.now = () => Date.now();

// React captures a stack for every element, until it has counted too many.
const { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE: react } = require("react");
Object.defineProperty(react, "recentlyCreatedOwnerStacks", {
  get: () => Infinity,
  set: () => undefined,
});

// Each use of a React Native export goes through Jest's module resolver again.
const native = require("react-native");
for (const [name, { get, configurable }] of Object.entries(
  Object.getOwnPropertyDescriptors(native),
)) {
  let value;
  if (get && configurable) Object.defineProperty(native, name, { get: () => (value ??= get()) });
}
