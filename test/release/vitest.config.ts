import { defineConfig } from "vitest/config";

// These checks are slow, or need the output of the watch toolchains, so `npm test` leaves them to .ci/run.
export default defineConfig({
  test: { include: ["test/release/*.check.ts"], testTimeout: 600_000, hookTimeout: 1_200_000 },
});
