import {
  ApiError,
  buildRequest,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
  endpoints,
  errorResponseSchema,
} from "@tackwake/contracts";
import { type BackendTransport, NetworkError } from "../platform/backend/backendTransport";

/** Calls the REST endpoints with one fixed token, so a sequence of calls cannot switch user halfway. */
export class ApiClient {
  constructor(
    private readonly transport: BackendTransport,
    private readonly token: string | null,
    private readonly onUnauthorized?: () => void,
  ) {}

  /** Rejects with `ApiError` if the server refuses, and with `NetworkError` if it does not answer. */
  async callEndpoint<Name extends EndpointName>(
    name: Name,
    input: EndpointInput<Name>,
  ): Promise<EndpointOutput<Name>> {
    const { status, body } = await this.transport.sendRequest(buildRequest(name, input), this.token);
    const output = status === 200 ? endpoints[name].output.safeParse(body).data : undefined;
    if (output) return output as EndpointOutput<Name>;

    const refusal = errorResponseSchema.safeParse(body).data;
    // A proxy or a marina's captive portal has answered.
    if (!refusal) throw new NetworkError(`${name} got status ${status} with an unexpected body`);
    if (refusal.code === "unauthorized") this.onUnauthorized?.();
    throw new ApiError(refusal.code, refusal.message);
  }
}

/** True if repeating the same request later cannot succeed. */
export function isPermanentFailure(error: unknown): error is ApiError {
  return error instanceof ApiError && !["unauthorized", "rate_limited", "unavailable"].includes(error.code);
}
