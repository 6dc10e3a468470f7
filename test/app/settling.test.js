// The other half of the suites. recording.test.js says why they share files.
describe("Acceptance", () => void require("./suites/acceptance"));
describe("Calculation setup", () => void require("./suites/calculation"));
describe("Result", () => void require("./suites/result"));
describe("Damaged data", () => void require("./suites/damaged-data"));
describe("Settings", () => void require("./suites/settings"));
describe("Styles", () => void require("./suites/styles"));
