import { ApiError, type Endpoint, type EndpointName, endpoints, type User } from "@tackwake/contracts";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { deleteAccount, getAccount, updateAccount } from "../accounts/account";
import { createSession, deleteSession, getSignInOptions, requestSignInCode } from "../accounts/signIn";
import type { ApiContext, EndpointRequest, Handler } from "../context";
import { deleteCourse, getCourse, listCourses, saveCourse } from "../courses/courses";
import { deleteTrip, getLeaderboard, setTripExpiry, submitTime } from "../courses/leaderboard";
import { submitDecision } from "../races/decisions";
import { completeEntry, joinRace } from "../races/entries";
import { createRace, getRace } from "../races/races";
import { listPositions } from "../rooms/positionHistory";
import { lookUpCode } from "../rooms/roomCodes";
import { endShare, startShare } from "../rooms/shares";
import { hashText } from "../secrets";
import { getClientAddress } from "./clientAddress";

declare module "fastify" {
  interface FastifyRequest {
    user: User | null;
  }
}

const HANDLERS: { [Name in EndpointName]: Handler<Name> } = {
  getSignInOptions,
  requestSignInCode,
  createSession,
  deleteSession,
  getAccount,
  updateAccount,
  deleteAccount,
  listCourses,
  getCourse,
  saveCourse,
  deleteCourse,
  getLeaderboard,
  submitTime,
  setTripExpiry,
  deleteTrip,
  createRace,
  getRace,
  submitDecision,
  joinRace,
  completeEntry,
  startShare,
  endShare,
  lookUpCode,
  listPositions,
};

function getBearerToken({ headers }: FastifyRequest): string | null {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? null;
}

function parseInput(endpoint: Endpoint, { query, body, params }: FastifyRequest): object {
  const fields = endpoint.method === "GET" ? query : (body ?? {});
  if (typeof fields !== "object" || Array.isArray(fields)) {
    throw new ApiError("invalid_input", "The body must be a JSON object");
  }
  const { data, error } = endpoint.input.safeParse({ ...fields, ...(params as object) });
  if (!error) return data;
  const { path, message } = error.issues[0]!;
  throw new ApiError("invalid_input", path.length > 0 ? `${path.join(".")}: ${message}` : message);
}

function registerEndpoint<Name extends EndpointName>(
  app: FastifyInstance,
  context: ApiContext,
  name: Name,
): void {
  const endpoint: Endpoint = endpoints[name];
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.bodyLimitBytes,
    // Authentication comes before the body is read, so that a guest cannot make the server parse a large one.
    async onRequest(request, reply) {
      reply.header("cache-control", "no-store");
      const token = getBearerToken(request);
      request.user = token ? await context.storage.accounts.findUserByToken(hashText(token)) : null;
      if (!request.user && !endpoint.allowsGuests) {
        throw new ApiError("unauthorized", "The bearer token is missing or revoked");
      }
    },
    async handler(request) {
      const output = await HANDLERS[name](context, {
        input: parseInput(endpoint, request),
        user: request.user,
        token: getBearerToken(request),
        clientAddress: getClientAddress(request),
        now: context.clock.now(),
      } as EndpointRequest<Name>);
      // Parsing strips every field that the contract does not name.
      return endpoint.output.parse(output);
    },
  });
}

export function registerRestRoutes(app: FastifyInstance, context: ApiContext): void {
  app.decorateRequest("user", null);
  for (const name of Object.keys(endpoints) as EndpointName[]) registerEndpoint(app, context, name);
}
