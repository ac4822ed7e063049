import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

/** Returns the IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber holds a whole /64. */
export function getClientAddress({ ip }: Pick<FastifyRequest, "ip">): string {
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return address.kind() === "ipv4" ? address.toString() : address.toByteArray().slice(0, 8).join(":");
}
