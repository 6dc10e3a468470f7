// Suites share a file because each file loads and warms up React Native anew, which takes seconds.
describe("Dishes", () => void require("./suites/dishes"));
describe("Ingredient edit", () => void require("./suites/ingredient-edit"));
describe("Purchases", () => void require("./suites/purchases"));
describe("Typing and tapping", () => void require("./suites/typing-and-tapping"));
describe("Participants and History", () => void require("./suites/participants-and-history"));
describe("Navigation", () => void require("./suites/navigation"));
