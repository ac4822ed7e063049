import { randomUUID } from "node:crypto";
import { DEFAULT_BODY_LIMIT_BYTES, endpoints } from "@tackwake/contracts";
import { describe, expect, test } from "vitest";
import { startTestServer, STORAGE_KINDS } from "../support/testServer";

const ALL_ENDPOINTS = Object.entries(endpoints).map(([name, endpoint]) => ({ name, ...endpoint }));
const BODY_ENDPOINTS = ALL_ENDPOINTS.filter(({ method }) => !["GET", "DELETE"].includes(method));

describe.each(STORAGE_KINDS)("on %s storage, every endpoint", (storageKind) => {
  /** Sends one request to each of `selected`, and returns those whose status is not `expectedStatus`. */
  async function findDeviations(selected, expectedStatus, getOverrides) {
    const server = await startTestServer(storageKind);
    const { session } = await server.signIn("Anna");
    const deviations = [];
    for (const endpoint of selected) {
      const { token = session.token, id = randomUUID(), payload } = getOverrides(endpoint);
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(payload && { "content-type": "application/json" }),
      };
      const { statusCode } = await server.app.inject({
        method: endpoint.method,
        url: endpoint.path.replace(":id", id),
        headers,
        payload,
      });
      if (statusCode !== expectedStatus) deviations.push(`${endpoint.name}: ${statusCode}`);
    }
    expect(selected.length).toBeGreaterThan(5);
    return deviations;
  }
  const protectedEndpoints = ALL_ENDPOINTS.filter(({ allowsGuests }) => !allowsGuests);

  test("that needs a user refuses a missing token", async () => {
    expect(await findDeviations(protectedEndpoints, 401, () => ({ token: null }))).toEqual([]);
  });

  test("that needs a user refuses an unknown token", async () => {
    expect(await findDeviations(protectedEndpoints, 401, () => ({ token: "x".repeat(43) }))).toEqual([]);
  });

  test("with an id refuses a malformed one", async () => {
    const selected = ALL_ENDPOINTS.filter(({ path }) => path.includes(":id"));
    expect(await findDeviations(selected, 400, () => ({ id: "1%27%20OR%201=1" }))).toEqual([]);
  });

  test.each(['{"cut', "[]", '"text"', '{"displayName":7}'])("with a body refuses %s", async (payload) => {
    expect(await findDeviations(BODY_ENDPOINTS, 400, () => ({ payload }))).toEqual([]);
  });

  test("with a body refuses one byte past its limit", async () => {
    const createOversized = ({ bodyLimitBytes = DEFAULT_BODY_LIMIT_BYTES }) => ({
      payload: "{}".padEnd(bodyLimitBytes + 1),
    });
    expect(await findDeviations(BODY_ENDPOINTS, 413, createOversized)).toEqual([]);
  });
});

test("only sign-in and watching a shared trip are open to guests", () => {
  const guestNames = ALL_ENDPOINTS.filter(({ allowsGuests }) => allowsGuests).map(({ name }) => name);
  expect(guestNames).toEqual([
    "getSignInOptions",
    "requestSignInCode",
    "createSession",
    "lookUpCode",
    "listPositions",
  ]);
});
