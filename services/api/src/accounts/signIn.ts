import { randomInt, randomUUID } from "node:crypto";
import { ApiError, type Recipient } from "@tackwake/contracts";
import { MINUTE_MS } from "@tackwake/sailing";
import type { ApiContext, Handler } from "../context";
import { consumeQuota } from "../rateLimits";
import { generateSecret, generateSixDigitCode, hashText } from "../secrets";

const CODE_LIFETIME_MIN = 10;
const MAX_CODE_ATTEMPTS = 5;

/** Only this hash of an address is stored: the server never needs to contact a user unasked. */
function hashRecipient({ channel, address }: Recipient): string {
  return hashText(`${channel}:${address}`);
}

async function deliverCode(
  { mailer, smsSender }: ApiContext,
  recipient: Recipient,
  code: string,
): Promise<void> {
  const subject = `${code} is your Tackwake code`;
  const text = `${subject}. It works for ${CODE_LIFETIME_MIN} minutes. If you did not ask for it, ignore this message.`;
  try {
    if (recipient.channel === "mail") await mailer.sendMail({ to: recipient.address, subject, text });
    else await smsSender!.sendSms({ to: recipient.address, text });
  } catch (cause) {
    throw new ApiError("delivery_failed", `The ${recipient.channel} gateway did not accept the message`, {
      cause,
    });
  }
}

export const getSignInOptions: Handler<"getSignInOptions"> = async ({ smsSender }) => ({
  isSmsAvailable: smsSender !== null,
});

export const requestSignInCode: Handler<"requestSignInCode"> = async (context, request) => {
  const { storage, smsSender } = context;
  const { input, clientAddress, now } = request;
  if (input.recipient.channel === "sms" && !smsSender) {
    throw new ApiError("invalid_input", 'recipient.channel "sms" is not configured on this server');
  }
  const addressHash = hashRecipient(input.recipient);
  await consumeQuota(storage, { limit: "signInCodesPerAddress", subject: clientAddress }, now);
  await consumeQuota(storage, { limit: "signInCodesPerRecipient", subject: addressHash }, now);

  const code = generateSixDigitCode();
  await storage.accounts.saveSignInCode({
    addressHash,
    codeHash: hashText(input.recipient.address + code),
    attemptsLeft: MAX_CODE_ATTEMPTS,
    expiresAt: now + CODE_LIFETIME_MIN * MINUTE_MS,
  });
  await deliverCode(context, input.recipient, code);
  return {};
};

export const createSession: Handler<"createSession"> = async ({ storage: { accounts } }, { input, now }) => {
  const addressHash = hashRecipient(input.recipient);
  if (!(await accounts.consumeSignInCode(addressHash, hashText(input.recipient.address + input.code), now))) {
    throw new ApiError("wrong_sign_in_code", "code is wrong, expired, used or out of attempts");
  }
  const newUserId = randomUUID();
  const user = await accounts.findOrInsertUser(addressHash, {
    id: newUserId,
    displayName: `Sailor ${randomInt(1000, 10_000)}`,
    unitPref: "kn",
    createdAt: now,
  });
  const token = generateSecret();
  await accounts.insertToken({ tokenHash: hashText(token), userId: user.id, createdAt: now });
  return { token, user, isNewUser: user.id === newUserId };
};

export const deleteSession: Handler<"deleteSession"> = async ({ storage }, { user, token }) => {
  await storage.accounts.deleteToken(hashText(token!));
  await storage.publishMessages([{ type: "tokenRevoked", userId: user.id }]);
  return {};
};
