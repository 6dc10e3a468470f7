import { runSuites } from "./support/run-suites";

runSuites(1);
