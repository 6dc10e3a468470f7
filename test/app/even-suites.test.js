import { runSuites } from "./support/run-suites";

runSuites(0);
