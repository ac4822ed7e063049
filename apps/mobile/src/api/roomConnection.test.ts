import { CLOSE_CODES } from "@tackwake/contracts";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { RoomConnection } from "./roomConnection";
import { ServerClock } from "./serverClock";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const clock = { now: () => 0, getUptimeMs: () => performance.now() };

/** Returns the handlers of each socket that the connection opens. `onSocket` plays the server. */
function connect(onSocket) {
  const sockets = [];
  function openSocket(_, handlers) {
    sockets.push(handlers);
    setTimeout(() => onSocket(handlers));
    return { send() {}, close() {} };
  }
  const account = { getToken: () => "token", discardRejectedToken() {} };
  new RoomConnection(
    { backend: { openSocket }, clock, account, serverClock: new ServerClock(clock) },
    "ticket",
  ).connect();
  return sockets;
}

test("a socket that opens and then stays silent is replaced", () => {
  const sockets = connect(({ onOpen }) => onOpen());
  vi.advanceTimersByTime(20_000);
  expect(sockets).toHaveLength(2);
});

test("a minute of failures causes about ten attempts", () => {
  const sockets = connect(({ onClose }) => onClose(1006));
  vi.advanceTimersByTime(60_000);
  expect(sockets.length).toSatisfy((count) => count >= 8 && count <= 16);
});

test.each([CLOSE_CODES.unauthorized, CLOSE_CODES.notFound])("close code %i is not retried", (code) => {
  const sockets = connect(({ onClose }) => onClose(code));
  vi.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);
});

test("a slow ping does not replace a fast one as the measure of server time", () => {
  const serverClock = new ServerClock(clock);
  vi.advanceTimersByTime(100);
  serverClock.addSample(0, 90_050);
  vi.advanceTimersByTime(4000);
  serverClock.addSample(100, 90_150);
  expect(serverClock.getServerT()).toBe(94_100);
});
