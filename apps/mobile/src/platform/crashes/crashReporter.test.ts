import { expect, test } from "vitest";
import { redactError } from "./crashReporter";

test("a report holds the error's type and frames, and nothing from its message", () => {
  const { message, stack } = redactError(
    new RangeError("Code 482913 at 54.47,10.26\n    at user 0b9f6a3e:1:2"),
  );
  expect(message).toBe("RangeError");
  expect(stack).toContain("crashReporter.test.ts");
  expect(stack).not.toMatch(/482913|54\.47|0b9f6a3e/);
});

test("a thrown value that is no error is not reported verbatim", () => {
  expect(redactError("ticket abc").stack).toBe("Error: NonError");
});
