import fc from "fast-check";

fc.configureGlobal({ seed: 20270714, numRuns: 100 });
