import type { EndpointName, EndpointOutput, endpoints, ParsedInput, User } from "@tackwake/contracts";
import type { Storage } from "./stores/stores";

export interface Mailer {
  sendMail(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  sendSms(sms: { to: string; text: string }): Promise<void>;
}

/** The server's external dependencies. An entry point passes them to `buildApp`. */
export interface ApiContext {
  storage: Storage;
  clock: { now(): number };
  mailer: Mailer;
  /** Null when no SMS gateway is configured. */
  smsSender: SmsSender | null;
}

export interface EndpointRequest<Name extends EndpointName> {
  input: ParsedInput<Name>;
  user: (typeof endpoints)[Name] extends { allowsGuests: true } ? User | null : User;
  token: string | null;
  /** The peer's IPv4 address or IPv6 /64. */
  clientAddress: string;
  now: number;
}

export type Handler<Name extends EndpointName> = (
  context: ApiContext,
  request: EndpointRequest<Name>,
) => Promise<EndpointOutput<Name>>;
