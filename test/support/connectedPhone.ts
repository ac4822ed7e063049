import { onTestFinished } from "vitest";
import { signInSampleAccount } from "../../dev/server/sampleAccounts";
import { createNodeTransport } from "../../dev/server/scriptedClient";
import { TestPhone } from "./testPhone";

export async function signInPhone(phone, server, displayName) {
  await phone.app.account.setSession(await signInSampleAccount(server.context, displayName));
}

/** A signed-in phone that talks to `server` over HTTP and shares its clock. */
export async function createConnectedPhone(server, displayName) {
  const phone = new TestPhone();
  phone.clock = server.clock;
  phone.backend = createNodeTransport(server.url);
  onTestFinished(() => phone.setOffline(true));
  await phone.app.recorder.recoverState();
  await signInPhone(phone, server, displayName);
  return phone;
}
