import websocket from "@fastify/websocket";
import {
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  TICKET_PROTOCOL_PREFIX,
  TOKEN_PROTOCOL_PREFIX,
} from "@tackwake/contracts";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { LiveHub } from "../live/liveHub";
import { getClientAddress } from "./clientAddress";

const MAX_MESSAGE_BYTES = 256 * 1024;

function findProtocolValue({ headers }: FastifyRequest, prefix: string): string | null {
  const protocols = (headers["sec-websocket-protocol"] ?? "").split(",").map((protocol) => protocol.trim());
  return protocols.find((protocol) => protocol.startsWith(prefix))?.slice(prefix.length) ?? null;
}

export async function registerSocketRoute(app: FastifyInstance, hub: LiveHub): Promise<void> {
  await app.register(websocket, {
    options: {
      maxPayload: MAX_MESSAGE_BYTES,
      handleProtocols: (offered) => offered.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
    },
    // ws has already closed the socket with the matching code, and a client's protocol error is not worth a log line.
    errorHandler: () => undefined,
  });
  // A refused handshake looks like a network failure to the client, so refusals are sent as close codes.
  app.get(SOCKET_PATH, { websocket: true }, (socket, request) => {
    hub.acceptSocket(socket, getClientAddress(request), {
      ticket: findProtocolValue(request, TICKET_PROTOCOL_PREFIX) ?? "",
      token: findProtocolValue(request, TOKEN_PROTOCOL_PREFIX),
    });
  });
}
