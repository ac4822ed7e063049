import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { expect, onTestFinished, test } from "vitest";

test("a fresh clone builds a server whose web app records a trip", () => {
  const cloneDirectory = mkdtempSync(join(tmpdir(), "tackwake-clone-"));
  onTestFinished(() => rmSync(cloneDirectory, { recursive: true }));
  const runInClone = (command, ...parameters) =>
    execFileSync(command, parameters, { cwd: cloneDirectory, encoding: "utf8", stdio: "pipe" });

  runInClone("git", "clone", pathToFileURL(".").href, ".");
  runInClone("npm", "ci");
  const output = runInClone("npm", "run", "test:journeys", "--", "--grep", "on an empty database");
  expect(output).toContain("1 passed");
});
