import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import { ApiError, DEFAULT_BODY_LIMIT_BYTES, ERROR_STATUS_CODES } from "@tackwake/contracts";
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyServerOptions,
  LogController,
} from "fastify";
import type { ApiContext } from "./context";
import { logError, toApiError } from "./http/errors";
import { registerRestRoutes } from "./http/restRoutes";
import { registerSocketRoute } from "./http/socketRoute";
import { registerWebApp } from "./http/webApp";
import { DEFAULT_JOB_INTERVALS, type JobIntervals, startJobs } from "./jobs";
import { LiveHub } from "./live/liveHub";

const REQUEST_TIMEOUT_MS = 120_000;

/** The additions to Helmet's defaults that SQLite, MapLibre, the tiles and the wind service need. */
const CONTENT_SECURITY_POLICY = {
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", "blob:"],
  imgSrc: ["'self'", "data:", "blob:", "https:"],
  connectSrc: ["'self'", "data:", "blob:", "https:", "wss:"],
  upgradeInsecureRequests: null,
};

export interface AppOptions extends Pick<FastifyServerOptions, "logger" | "trustProxy"> {
  /** The exported web app. Without it only the API is served. */
  webDirectory?: string;
  jobIntervals?: JobIntervals;
}

/** Builds the server and starts its jobs, without listening. Closing it also closes `context.storage`. */
export async function buildApp(context: ApiContext, options: AppOptions = {}): Promise<FastifyInstance> {
  const { webDirectory, jobIntervals = DEFAULT_JOB_INTERVALS, ...fastifyOptions } = options;
  const app = Fastify({
    ...fastifyOptions,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The default request log holds the URL and the peer's address.
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.addHook("onResponse", async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) }, "request");
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code, message, cause } = toApiError(error);
    if (cause) logError(request.log, cause);
    return reply.code(ERROR_STATUS_CODES[code]).send({ code, message });
  });
  app.setNotFoundHandler(() =>
    Promise.reject(new ApiError("not_found", "No route matches the method and path")),
  );

  const hub = new LiveHub(context, (error) => logError(app.log, error));
  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_SECURITY_POLICY },
    // A link's path holds its ticket, and a restricted tile key needs the origin.
    referrerPolicy: { policy: "strict-origin" },
  });
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  await registerSocketRoute(app, hub);
  registerRestRoutes(app, context);
  if (webDirectory) await registerWebApp(app, webDirectory);

  app.get("/health/live", async () => ({ status: "ok" }));
  app.get("/health/ready", async () => {
    if (!hub.isListening) throw new ApiError("unavailable", "The LISTEN connection is down");
    await context.storage.checkConnection();
    return { status: "ok" };
  });

  await context.storage.startListening(hub);
  const stopJobs = startJobs(context, hub, jobIntervals);
  app.addHook("onClose", async () => {
    await stopJobs();
    await context.storage.close();
  });
  return app;
}
