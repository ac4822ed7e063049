import { createTransport } from "nodemailer";
import type { Mailer, SmsSender } from "../context";

const GATEWAY_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: GATEWAY_TIMEOUT_MS,
    greetingTimeout: GATEWAY_TIMEOUT_MS,
    socketTimeout: GATEWAY_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}

/** Posts `{ to, text }` as JSON to `gatewayUrl`, with `bearerToken` if there is one. */
export function createHttpSmsSender(gatewayUrl: string, bearerToken: string | undefined): SmsSender {
  return {
    async sendSms(sms) {
      const response = await fetch(gatewayUrl, {
        method: "POST",
        headers: {
          "content-type": "application/json",
          ...(bearerToken && { authorization: `Bearer ${bearerToken}` }),
        },
        body: JSON.stringify(sms),
        redirect: "error",
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw Object.assign(new Error("The SMS gateway refused the request"), {
          code: `HTTP_${response.status}`,
        });
      }
    },
  };
}
