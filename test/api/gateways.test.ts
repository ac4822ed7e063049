import { once } from "node:events";
import { text } from "node:stream/consumers";
import { createHttpSmsSender, createSmtpMailer } from "@tackwake/api/src/accounts/gateways";
import { getClientAddress } from "@tackwake/api/src/http/clientAddress";
import { parseSettings } from "@tackwake/api/src/settings";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { httpListener } from "../support/httpListener";
import { startTestServer } from "../support/testServer";

const MAIL = { to: "o'neil+sail@example.org", subject: "123456 is your code", text: "Body" };

async function startSmtpListener(handlers) {
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, callback) => callback(null, { user: `${username}:${password}` }),
    ...handlers,
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close());
  return createSmtpMailer(
    `smtp://club:secret@127.0.0.1:${server.server.address().port}`,
    "Tackwake <codes@example.org>",
  );
}

test("the SMTP mailer authenticates and delivers to one recipient", async () => {
  const received = [];
  const mailer = await startSmtpListener({
    async onData(stream, { user, envelope }, callback) {
      received.push({ user, to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      callback();
    },
  });
  await mailer.sendMail(MAIL);
  expect(received).toEqual([
    { user: "club:secret", to: [MAIL.to], source: expect.stringContaining("Subject: 123456 is your code") },
  ]);
});

test("the SMTP mailer rejects when the recipient is refused", async () => {
  const mailer = await startSmtpListener({
    onRcptTo: (_, __, callback) => callback(new Error("No such user")),
  });
  await expect(mailer.sendMail(MAIL)).rejects.toThrow("No such user");
});

test("the SMS sender posts JSON with its bearer token", async () => {
  const { url, requests } = await httpListener(() => [202, {}]);
  await createHttpSmsSender(url, "secret").sendSms({ to: "+491701234567", text: "Hi" });
  expect(requests).toMatchObject([
    {
      method: "POST",
      headers: { authorization: "Bearer secret" },
      body: '{"to":"+491701234567","text":"Hi"}',
    },
  ]);
});

test("the SMS sender rejects on an error status", async () => {
  const { url } = await httpListener(() => [402, {}]);
  await expect(
    createHttpSmsSender(url, undefined).sendSms({ to: "+491701234567", text: "Hi" }),
  ).rejects.toMatchObject({ code: "HTTP_402" });
});

test("settings name every missing variable", () => {
  expect(() => parseSettings({ SMTP_URL: "", PORT: "http" })).toThrow(
    /DATABASE_URL: .*\nSMTP_URL: .*\nMAIL_FROM: .*\nPORT: /,
  );
});

test("an IPv6 client is identified by its /64", () => {
  const addresses = ["2001:db8:1:2::1", "2001:db8:1:2:ffff::9", "2001:db8:1:3::1"].map((ip) =>
    getClientAddress({ ip }),
  );
  expect(addresses.map((address) => addresses.indexOf(address))).toEqual([0, 0, 2]);
});

test.each([
  [undefined, 429],
  [["127.0.0.1"], 404],
])("with trusted proxies %j, the eleventh forwarded address gets %i", async (trustProxy, expectedStatus) => {
  const { app } = await startTestServer("memory", { trustProxy });
  const statusCodes = [];
  for (let index = 1; index <= 11; index++) {
    const headers = { "x-forwarded-for": `203.0.113.${index}` };
    statusCodes.push(
      (await app.inject({ method: "POST", url: "/api/rooms/lookup", headers, payload: { code: "000000" } }))
        .statusCode,
    );
  }
  expect(statusCodes.at(-1)).toBe(expectedStatus);
});
